import { daysBetween } from '../core/time';
import type { Vehicle } from './schemas';

const AMBER_DAYS = 30;
const AMBER_KM = 1000;

const DATED_PAPERS = ['insurance', 'inspection', 'licence'] as const;
type DatedPaper = (typeof DATED_PAPERS)[number];

export type VehiclePapers = Pick<Vehicle, `${DatedPaper}ExpiresOn` | 'serviceDueKm' | 'odometerKm'>;

export interface PaperWarning {
  paper: DatedPaper | 'service';
  /** Amber while it nears, red once it has passed. */
  tone: 'warning' | 'danger';
  /** Days, or kilometres for the service. Below zero once it has passed. */
  left: number;
}

/** What is near or past its end on that day, red first. A paper is still good on its last day. */
export function paperWarnings(vehicle: VehiclePapers, day: string): PaperWarning[] {
  const warnings: PaperWarning[] = [];
  const weigh = (paper: PaperWarning['paper'], left: number, amberFrom: number): void => {
    if (left <= amberFrom) warnings.push({ paper, left, tone: left < 0 ? 'danger' : 'warning' });
  };

  for (const paper of DATED_PAPERS) {
    const lastDay = vehicle[`${paper}ExpiresOn`];
    if (lastDay) weigh(paper, daysBetween(day, lastDay), AMBER_DAYS);
  }
  const { serviceDueKm, odometerKm } = vehicle;
  if (serviceDueKm !== null && odometerKm !== null) weigh('service', serviceDueKm - odometerKm, AMBER_KM);

  return [...warnings.filter(({ left }) => left < 0), ...warnings.filter(({ left }) => left >= 0)];
}
