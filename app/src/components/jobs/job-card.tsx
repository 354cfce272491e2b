import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clockOf, dayOf } from '@berlina/domain/core/time';
import type { OfficeJob } from '@berlina/domain/jobs/schemas';

import { Card } from '@/components/common/card';
import { Detail, Details } from '@/components/common/facts';
import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { space } from '@/constants/layout';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { StatusChip } from './status-chip';

interface Props extends PropsWithChildren {
  job: OfficeJob;
  /** For a list that spans several days. */
  dated?: boolean;
  /** More `Detail`s, after the driver and vehicle. */
  details?: ReactNode;
}

/** A job in any of the office's lists. A tap opens it. Its children, such as buttons, stand below. */
export function JobCard({ job, dated, details, children }: Props): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const navigation = useNavigation();

  return (
    <Card outline={job.status === 'unassigned' || job.needsReview ? 'warningLine' : undefined}>
      <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })} style={styles.summary}>
        <Row gap="sm" spread wrap>
          <Text variant={dated ? 'heading' : 'time'} figures>
            {dated && `${formats.day(dayOf(job.pickupAt))}, `}
            {clockOf(job.pickupAt)}
          </Text>
          <StatusChip status={job.status} />
        </Row>
        <Text variant="strong">
          {job.pickupAddress}
          <Text colour="secondary">
            {job.dropoffAddress ? ` ${t('job.to')} ` : `, ${t('job.asDirected').toLowerCase()}`}
          </Text>
          {job.dropoffAddress}
        </Text>
        <Details>
          <Detail icon="account-outline" text={job.driverName} />
          <Detail icon="car-outline" text={job.vehiclePlate} />
          <Detail icon="handshake-outline" text={job.supplierName} />
          {details}
          {job.needsReview && <Detail icon="file-compare" colour="warning" text={t('record.needsReview')} />}
        </Details>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that its padding can be tapped too.
  summary: { gap: 6, margin: -space.lg, padding: space.lg },
});
