import type { Unsubscribe } from './device';

interface Listeners<Value> {
  add: (handler: (value: Value) => unknown) => Unsubscribe;
  /** Settles once every handler has. */
  tell: (value: Value) => Promise<unknown>;
}

export function createListeners<Value>(): Listeners<Value> {
  const handlers = new Set<(value: Value) => unknown>();
  return {
    add: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: (value) => Promise.allSettled([...handlers].map((handler) => handler(value))),
  };
}
