import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { clockOf, dayOf } from '@berlina/domain/core/time';
import { isPaidOnBoard } from '@berlina/domain/driving/close-form';
import { isOpen } from '@berlina/domain/jobs/status';

import { Chip } from '@/components/common/chip';
import { Detail, Details } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { StatusChip } from '@/components/jobs/status-chip';
import { useUnseenMove } from '@/hooks/use-alerts';
import { useTimeWords } from '@/hooks/use-clock';
import { useSignedIn } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

/** The pickup time, with the one it was moved from until the driver has seen that. */
export function PickupTime({ job, variant }: { job: MyJob; variant: 'display' | 'time' }): ReactElement {
  const t = useTranslate();
  const { formats, company } = useSignedIn();
  const previous = useUnseenMove(job.id)?.previousPickupAt;
  const was = previous && formats.timeSeenFrom(dayOf(job.pickupAt), previous);
  // A wall time without its offset is read in the phone's own zone.
  const isPhoneElsewhere = Date.parse(job.pickupAt.slice(0, 19)) !== Date.parse(job.pickupAt);

  return (
    <Row gap="sm" wrap style={styles.line}>
      <Text variant={variant} figures maxFontSizeMultiplier={1.4}>
        {clockOf(job.pickupAt)}
      </Text>
      {was ? (
        <Text
          variant="small"
          colour="secondary"
          accessibilityLabel={t('myJobs.was', { time: was })}
          style={styles.struck}
        >
          {was}
        </Text>
      ) : null}
      {isPhoneElsewhere && (
        <Text variant="caption" colour="secondary">
          {t('myJobs.zoneTime', { city: company.timeZone.replace(/.*\//, '').replaceAll('_', ' ') })}
        </Text>
      )}
    </Row>
  );
}

/** The job's status, or the news about it that matters more. */
export function MyJobChip({ job }: { job: MyJob }): ReactElement {
  const t = useTranslate();
  const isMoved = useUnseenMove(job.id) && isOpen(job.status);
  if (job.isWithOffice) return <Chip tone="warning" icon="office-building-outline" label={t('myJobs.withOffice')} />;
  if (isMoved) return <Chip tone="warning" icon="clock-edit-outline" label={t('myJobs.moved')} />;
  if (job.hasNewVehicle) return <Chip tone="warning" icon="car-outline" label={t('myJobs.newVehicle')} />;
  return <StatusChip status={job.status} />;
}

export function JobDetails({ job }: { job: MyJob }): ReactElement {
  const t = useTranslate();
  const { duration } = useTimeWords();
  const hiredMinutes = job.dropoffAddress ? null : job.durationMinutes;
  return (
    <Details>
      <Detail icon="clock-outline" text={hiredMinutes ? duration(hiredMinutes) : null} />
      <Detail icon="airplane-landing" text={job.flightNumber} />
      <Detail icon="account-multiple-outline" text={String(job.passengerCount)} />
      <Detail icon="car-outline" text={job.vehiclePlate} colour={job.hasNewVehicle ? 'warning' : undefined} />
      {isOpen(job.status) && isPaidOnBoard(job) && (
        <Detail icon="cash" colour="warning" text={t('myJobs.collectPayment')} />
      )}
    </Details>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
});
