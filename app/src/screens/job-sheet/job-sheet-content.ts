import type { Company } from '@berlina/domain/accounts/schemas';
import type { Formats } from '@berlina/domain/core/format';
import { formatPhone } from '@berlina/domain/core/phone';
import { placesOf } from '@berlina/domain/driving/places';
import type { SharedJob } from '@berlina/domain/jobs/schemas';

import type { Translate } from '@/locales/translator';

export interface SheetFact {
  label: string;
  value: string;
  large?: boolean;
}

/** What the job sheet says, for the screen and the PDF alike. */
export interface SheetContent {
  title: string;
  companyName: string;
  companyLines: string[];
  booking: SheetFact[];
  route: SheetFact[];
  people: SheetFact[];
  actuals: SheetFact[];
}

const NOT_GIVEN = '–';

export function sheetContent(job: SharedJob, company: Company, t: Translate, formats: Formats): SheetContent {
  const moment = (at: string | null, km: number | null): string =>
    [at && formats.dayAndTime(at), km !== null && formats.km(km)].filter(Boolean).join('\n');
  const route = placesOf(job).map(({ kind, index, address }) => ({
    label: kind === 'stop' ? t('jobSheet.stop', { index }) : t(`job.${kind}`),
    value: address,
  }));
  const unfinished = { started: t('jobSheet.inProgress'), cancelled: t('job.status.cancelled') }[job.status as string];

  return {
    title: `${t('jobSheet.title')} ${job.reference}`,
    companyName: company.name,
    companyLines: [
      company.address,
      t('jobSheet.vat', { number: company.vatNumber }),
      ...(company.phone ? [formatPhone(company.phone)] : []),
    ],
    booking: [
      { label: t('jobSheet.reference'), value: job.reference, large: true },
      { label: t('jobSheet.plate'), value: job.vehiclePlate ?? NOT_GIVEN, large: true },
      { label: t('jobSheet.pickupTime'), value: formats.dayAndTime(job.pickupAt) },
      { label: t('jobSheet.booked'), value: formats.dayAndTime(job.createdAt) },
      { label: t('job.driver'), value: job.driverName ?? NOT_GIVEN },
      { label: t('jobSheet.licence'), value: job.vehicleLicence ?? NOT_GIVEN },
    ],
    route: job.dropoffAddress ? route : [...route, { label: t('job.dropoff'), value: t('job.asDirected') }],
    people: [
      { label: t('job.client'), value: job.clientName },
      {
        label: `${t('job.passengers')} (${job.passengerCount})`,
        value: job.passengers.map(({ name }) => name).join('\n') || NOT_GIVEN,
      },
    ],
    actuals: [
      { label: t('closing.start'), value: moment(job.startedAt, job.startKm) || NOT_GIVEN },
      { label: t('closing.end'), value: moment(job.closedAt, job.endKm) || (unfinished ?? NOT_GIVEN) },
    ],
  };
}
