import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { dayOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { type Availability, isFree, type SuggestedCrew } from '@berlina/domain/planning/crews';

import { Chip } from '@/components/common/chip';
import { Initials } from '@/components/common/icon-circle';
import { Row, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { PaperChips } from '@/components/registries/paper-chips';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { usePress } from '@/hooks/use-press';
import { useOnline } from '@/hooks/use-services';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface ClashProps {
  of: Availability & { plate?: string };
  day: string;
}

function ClashChips({ of: { busyAt, awayUntil, plate = '' }, day }: ClashProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const subject = plate ? 'vehicle' : 'driver';
  const times = busyAt.map((at) => formats.timeSeenFrom(day, at)).join(', ');

  return (
    <>
      {awayUntil !== null && (
        <Chip
          tone="danger"
          icon="calendar-remove-outline"
          label={t(`assign.${subject}Away`, { plate, day: formats.day(awayUntil, 'short') })}
        />
      )}
      {times !== '' && (
        <Chip tone="warning" icon="clock-alert-outline" label={t(`assign.${subject}Busy`, { plate, times })} />
      )}
    </>
  );
}

interface Props {
  job: OfficeJob;
  crew: SuggestedCrew;
  pendingId: string | null;
  onPress: () => Promise<void>;
}

export function CrewRow({ job, crew: { id, driver, vehicle }, pendingId, onPress }: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const isOnline = useOnline();
  const { press } = usePress(onPress);
  const day = dayOf(job.pickupAt);
  const fits = vehicle.seats >= job.passengerCount;

  return (
    <Touchable disabled={!fits || !isOnline || pendingId !== null} onPress={press} style={styles.row}>
      <Initials name={driver.name} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="strong">{driver.name}</Text>
          <Text variant="small" colour="secondary">
            {[vehicle.plate, vehicle.model].filter(Boolean).join(', ')}
          </Text>
        </Stack>
        <Row gap="xs" wrap>
          {fits && isFree(driver) && isFree(vehicle) && <Chip tone="success" icon="check" label={t('assign.free')} />}
          {!fits && <Chip tone="danger" icon="seat-outline" label={t('assign.onlySeats', { count: vehicle.seats })} />}
          <ClashChips of={driver} day={day} />
          {/* A driver who is out in this very vehicle needs saying once. */}
          <ClashChips
            of={{ ...vehicle, busyAt: vehicle.busyAt.filter((at) => !driver.busyAt.includes(at)) }}
            day={day}
          />
          <Chip tone="neutral" icon="format-list-bulleted" label={t('assign.load', { count: driver.jobsThatDay })} />
          {driver.invited && <Chip tone="info" icon="email-outline" label={t('assign.invited')} />}
        </Row>
        <PaperChips vehicle={vehicle} day={day} />
      </Stack>
      {pendingId === id && <ActivityIndicator aria-hidden color={palette.gold} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md } });
