import type { Scan } from '../mentions/scan';
import { after, before } from '../mentions/surroundings';
import { pattern, type Span } from '../patterns';
import { UNSETTLED } from '../vocabulary/calendar';

const OR = String.raw`,? (?:or|o|oppure) (?:(?:on|at|the|il|alle|le) ){0,2}`;
const DOUBT_BEFORE = pattern`(?:(?:§|\b\d\d?(?:st|nd|rd|th)?)${OR}|\b(?:between|[tf]ra (?:le|il)) (?:[§\d]{1,20} (?:and|e le|e il) )?|\b${UNSETTLED} (?:[a-z]{2,6} ){0,2})$`;
const DOUBT_AFTER = pattern`^(?:${OR}[§\d]|[ (]{1,2}${UNSETTLED}\b)`;

/** One of several choices, an end of a range, or not yet settled. */
export function isInDoubt({ visible }: Scan, mention: Span): boolean {
  return DOUBT_BEFORE.test(before(visible, mention)) || DOUBT_AFTER.test(after(visible, mention));
}
