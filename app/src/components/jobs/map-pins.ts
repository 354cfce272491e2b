import { ROUTE_ENDS } from '@berlina/domain/jobs/places';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import type { MapPin } from '@/device/views';

export function pinsOf(job: SharedJob): MapPin[] {
  return ROUTE_ENDS.flatMap((kind) => {
    const [label, lat, lng] = [job[`${kind}Address`], job[`${kind}Lat`], job[`${kind}Lng`]];
    return label && lat !== null && lng !== null ? { kind, label, lat, lng } : [];
  });
}
