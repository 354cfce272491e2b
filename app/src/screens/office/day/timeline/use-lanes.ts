import { useMemo } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { type Absence, absencesOn } from '@berlina/domain/planning/absences';
import { type Placed, placeOnTracks } from '@berlina/domain/planning/timeline';

import { useAbsences, useFleet } from '@/api/planning';
import { useMembers } from '@/api/team';
import type { IconName } from '@/components/common/icon';
import { useTranslate } from '@/hooks/use-translate';

import { laneHeight } from './measures';

export type LaneKind = 'driver' | 'vehicle';

interface LaneHead {
  id: string;
  title: string;
  /** Without one, the title's initials stand in its place. */
  icon?: IconName;
}

export interface Lane extends LaneHead {
  detail: string;
  absence?: Absence;
  blocks: Placed<OfficeJob>[];
  height: number;
}

function headOf(job: OfficeJob, by: LaneKind): LaneHead | undefined {
  if (job.status === 'unassigned') return undefined;
  if (job.supplierId) return { id: job.supplierId, title: job.supplierName ?? '', icon: 'handshake-outline' };
  return by === 'driver'
    ? { id: job.driverId ?? '', title: job.driverName ?? '' }
    : { id: job.vehicleId ?? '', title: job.vehiclePlate ?? '', icon: 'car-outline' };
}

/** Room for the time and the pickup and, on an unassigned job, for the Assign button too. */
const fewestMinutes = ({ status }: OfficeJob): number => (status === 'unassigned' ? 140 : 90);

/** Unassigned work, then each driver or vehicle, idle ones too, then suppliers. Cancelled jobs take no one's time. */
export function useLanes(by: LaneKind, date: string, jobs: OfficeJob[] | undefined): Lane[] {
  const t = useTranslate();
  const { data: members } = useMembers();
  const { data: fleet } = useFleet();
  const { data: absences } = useAbsences();

  return useMemo(() => {
    const unassigned: LaneHead = { id: 'unassigned', title: t('job.status.unassigned'), icon: 'alert-circle-outline' };
    const planned = (jobs ?? [])
      .filter(({ status }) => status !== 'cancelled')
      .map((job) => ({ job, head: headOf(job, by) ?? unassigned }));
    const own: LaneHead[] | undefined =
      by === 'driver'
        ? members
            ?.filter(({ role, status }) => role === 'driver' && status !== 'disabled')
            .map(({ id, name }) => ({ id, title: name }))
        : fleet?.map(({ id, plate }) => ({ id, title: plate, icon: 'car-outline' }));
    const heads = [unassigned, ...(own ?? []), ...planned.map(({ head }) => head)];

    return [...new Map(heads.map((head) => [head.id, head])).values()].map((head) => {
      const theirs = planned.filter((each) => each.head.id === head.id).map(({ job }) => job);
      const [partner, ...others] = new Set(theirs.map((job) => (by === 'driver' ? job.vehiclePlate : job.driverName)));
      const hasOnePartner = partner && others.length === 0 && head !== unassigned;
      const blocks = placeOnTracks(theirs, fewestMinutes);
      return {
        ...head,
        detail: hasOnePartner ? partner : t('job.count', { count: theirs.length }),
        absence: absencesOn(date, absences).find((absence) => absence[`${by}Id`] === head.id),
        blocks,
        height: laneHeight(Math.max(0, ...blocks.map(({ track }) => track)) + 1),
      };
    });
  }, [absences, by, date, fleet, jobs, members, t]);
}
