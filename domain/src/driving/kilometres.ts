const LONGEST_USUAL_KM = 2000;

type Doubt = 'belowLast' | 'farAboveLast';

/** Why a reading deserves a second look, given the one before it. */
export function doubtAbout(km: number, lastKm: number | null | undefined): Doubt | null {
  if (typeof lastKm !== 'number') return null;
  if (km < lastKm) return 'belowLast';
  return km - lastKm > LONGEST_USUAL_KM ? 'farAboveLast' : null;
}
