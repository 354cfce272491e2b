import type { Device } from '@/device/device';
import { shelfAt } from '@/offline/member-storage';

const PROMPT_AFTER = [3, 10, 30];
const UNTIL_CLOSE_SCREEN_HAS_GONE_MS = 1000;

interface RatingRecord {
  closedJobCount: number;
  ratingPromptedAt: number[];
}

/** Counts a job closed on this device, and asks for a rating once after the 3rd, 10th and 30th. */
export async function countClosedJob({ storage, otherApps }: Pick<Device, 'storage' | 'otherApps'>): Promise<void> {
  const shelf = shelfAt(storage, 'device');
  const before = (await shelf.read<RatingRecord>('rating')) ?? { closedJobCount: 0, ratingPromptedAt: [] };
  const closedJobCount = before.closedJobCount + 1;
  const due = PROMPT_AFTER.filter((count) => count === closedJobCount && !before.ratingPromptedAt.includes(count));

  await shelf.write('rating', { closedJobCount, ratingPromptedAt: [...before.ratingPromptedAt, ...due] });
  if (due.length === 0) return;
  await new Promise((resolve) => setTimeout(resolve, UNTIL_CLOSE_SCREEN_HAS_GONE_MS));
  await otherApps.askForRating();
}
