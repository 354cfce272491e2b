import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Position } from '../background';
import { createListeners } from '../listeners';

// The system remembers these names across updates.
export const LOCATION_TASK = 'berlina-location';
const WAKE_TASK = 'berlina-wake';
const WAKE_MINUTES = 15;
// With the app in view, iOS reports every second whatever it was asked for.
const CLOSEST_FIXES_MS = 10_000;

export const positions = createListeners<Position>();
export const wakes = createListeners<undefined>();

/**
 * Must run while the entry file loads. A task may be the reason for the launch, so each waits for `restored`: until the
 * session is back, nobody listens.
 */
export function defineTasks(restored: Promise<void>): void {
  let lastFixAt = -Infinity;
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
    const latest = data?.locations?.at(-1);
    if (!latest || Math.abs(latest.timestamp - lastFixAt) < CLOSEST_FIXES_MS) return;
    lastFixAt = latest.timestamp;
    await restored;
    const { latitude: lat, longitude: lng } = latest.coords;
    await positions.tell({ lat, lng, at: new Date(latest.timestamp).toISOString() });
  });

  defineTask(WAKE_TASK, async () => {
    await restored;
    await wakes.tell(undefined);
    return BackgroundTaskResult.Success;
  });
  // Where the system forbids background work, the app still catches up when it opens.
  registerTaskAsync(WAKE_TASK, { minimumInterval: WAKE_MINUTES }).catch(() => undefined);
}
