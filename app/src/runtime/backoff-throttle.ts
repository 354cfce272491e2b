const MIN_COOLDOWN_MS = 10_000;
const MAX_COOLDOWN_MS = 60_000;

interface BackoffThrottle {
  /** Runs the callback now or, during a cooldown, once when the cooldown ends. */
  trigger: () => void;
  /** Ends the cooldown and its backoff. A deferred call runs now. */
  flush: () => void;
  cancel: () => void;
}

/** Throttles `callback` with a cooldown that doubles for as long as every cooldown defers a call. */
export function createBackoffThrottle(callback: () => void): BackoffThrottle {
  let cooldownTimer: ReturnType<typeof setTimeout> | undefined;
  let hasDeferredCall = false;

  function cancel(): void {
    clearTimeout(cooldownTimer);
    cooldownTimer = undefined;
    hasDeferredCall = false;
  }

  function runCallback(cooldownMs: number): void {
    cooldownTimer = setTimeout(() => endCooldown(Math.min(cooldownMs * 2, MAX_COOLDOWN_MS)), cooldownMs);
    callback();
  }

  function endCooldown(nextCooldownMs: number): void {
    const shouldRun = hasDeferredCall;
    cancel();
    if (shouldRun) runCallback(nextCooldownMs);
  }

  function trigger(): void {
    if (cooldownTimer === undefined) runCallback(MIN_COOLDOWN_MS);
    else hasDeferredCall = true;
  }

  return { trigger, flush: () => endCooldown(MIN_COOLDOWN_MS), cancel };
}
