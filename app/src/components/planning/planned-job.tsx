import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColourName } from '@berlina/domain/core/palette';
import { dayOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { isOpen } from '@berlina/domain/jobs/status';
import { type Absence, absencesOn, isOfCrew } from '@berlina/domain/planning/absences';
import { awaitsReading, isLate } from '@berlina/domain/planning/overview';

import { Detail } from '@/components/common/facts';
import { Icon, type IconName } from '@/components/common/icon';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { JobCard } from '@/components/jobs/job-card';
import { height, space } from '@/constants/layout';
import { usePress } from '@/hooks/use-press';
import { useDevice, useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { StageDetail } from './job-progress';

interface LinkProps {
  icon: IconName;
  label: string;
  colour: ColourName;
  writes?: boolean;
  onPress: () => unknown;
}

/** An action that reads as one more line of the card. */
function CardLink({ icon, label, colour, writes, onPress }: LinkProps): ReactElement {
  const t = useTranslate();
  const { press } = usePress(onPress);
  const isCutOff = !useOnline() && writes;
  return (
    <Touchable
      disabled={isCutOff}
      accessibilityHint={isCutOff ? t('common.offline.readOnly') : undefined}
      onPress={press}
      style={styles.link}
    >
      <Icon name={icon} colour={isCutOff ? 'secondary' : colour} />
      <Text variant="smallStrong" colour={isCutOff ? 'secondary' : colour}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  job: OfficeJob;
  now: number;
  absences?: Absence[];
  /** Away from its day, a job also gives its date, reference and people. */
  dated?: boolean;
  onAssign: (jobId: string) => void;
}

/** A job's card with what a dispatcher must know of it, and what they can do about that. */
export const PlannedJob = memo(function PlannedJob({ job, now, absences, dated, onAssign }: Props): ReactElement {
  const t = useTranslate();
  const { otherApps } = useDevice();
  const { status } = job;
  const [isOverdue, isUnseen] = [isLate(job, now), awaitsReading(job)];
  const away = isOpen(status) && absencesOn(dayOf(job.pickupAt), absences).find((each) => isOfCrew(each, job));

  const assignLink = (status === 'unassigned' || away) && (
    <CardLink
      writes
      icon="account-plus-outline"
      colour="warning"
      label={t(status === 'unassigned' ? 'assign.title' : 'assign.reassign')}
      onPress={() => onAssign(job.id)}
    />
  );
  // Whoever missed the alert may be the driver that the job was taken from.
  const namesByPhone = new Map(isUnseen ? job.unseenBy.map(({ phone, name }) => [phone, name]) : []);
  if (isOverdue) namesByPhone.set(job.driverPhone, job.driverName ?? '');
  namesByPhone.delete(null);
  const callLinks = [...namesByPhone].map(([phone, name]) => (
    <CardLink
      key={phone}
      icon="phone-outline"
      colour="gold"
      label={t('common.call', { name })}
      onPress={() => otherApps.open(`tel:${phone}`)}
    />
  ));
  const people = new Set([job.clientName, ...job.passengers.map(({ name }) => name)]);

  const details = (
    <>
      {dated && <Detail icon="pound" text={job.reference} />}
      {dated && <Detail icon="airplane" text={job.flightNumber} />}
      {dated && <Detail icon="briefcase-outline" text={[...people].join(', ')} />}
      <StageDetail job={job} />
      {isOverdue && <Detail icon="clock-alert-outline" colour="danger" text={t('day.notStarted')} />}
      {away && <Detail icon="calendar-remove-outline" colour="danger" text={t('away.isAway', { name: away.name })} />}
      {isUnseen && <Detail icon="bell-outline" colour="gold" text={t('day.notSeen')} />}
    </>
  );

  return (
    <JobCard job={job} dated={dated} details={details}>
      {(assignLink || callLinks.length > 0) && (
        <Row wrap gap="none" style={styles.links}>
          {assignLink}
          {callLinks}
        </Row>
      )}
    </JobCard>
  );
});

const styles = StyleSheet.create({
  links: { marginVertical: -space.md },
  link: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 5, minHeight: height.touch },
});
