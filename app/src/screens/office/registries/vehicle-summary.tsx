import type { ReactElement } from 'react';

import { clockOf } from '@berlina/domain/core/time';
import type { Vehicle } from '@berlina/domain/registries/schemas';

import { useBusyVehicles } from '@/api/registries';
import { Chip } from '@/components/common/chip';
import { Detail, Details } from '@/components/common/facts';
import { Stack } from '@/components/common/layout';
import { EntryRow } from '@/components/registries/entry-row';
import { PaperChips } from '@/components/registries/paper-chips';
import { useEntryWords } from '@/components/registries/use-entry-words';
import { useTranslate } from '@/hooks/use-translate';

/** A vehicle in the fleet's list: what it is doing today, its reading and its warnings. */
export function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const t = useTranslate();
  const { data: busy } = useBusyVehicles();
  const today = busy?.find(({ vehicleId }) => vehicleId === vehicle.id);
  const next = today
    ? today.nextPickupAt && t('registries.nextAt', { time: clockOf(today.nextPickupAt) })
    : busy && t('registries.freeToday');

  return (
    <Stack gap="sm">
      <EntryRow entry={vehicle}>
        {today?.onJob && <Chip tone="success" icon="steering" label={t('registries.onJob')} />}
      </EntryRow>
      <Details>
        <Detail icon="counter" text={useEntryWords().valueOf(vehicle, 'odometerKm')} />
        <Detail icon="calendar-clock-outline" text={next} />
      </Details>
      <PaperChips vehicle={vehicle} />
    </Stack>
  );
}
