import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

/** Hermes has no random source that uuid could find by itself. */
export function newId(): string {
  return uuid({ random: getRandomValues(new Uint8Array(16)) });
}
