import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RequestJob } from '@berlina/domain/requests/schemas';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { StatusChip } from '@/components/jobs/status-chip';
import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function JobLink({ job, isReturn }: { job: RequestJob; isReturn?: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const title = t(isReturn ? 'requests.returnJob' : 'job.title', { reference: job.reference });
  return (
    <Touchable
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
      style={[styles.box, { backgroundColor: usePalette().background }]}
    >
      <Row gap="xs" spread wrap>
        <Text variant="heading">{useFormats().dayAndTime(job.pickupAt, 'short')}</Text>
        <StatusChip status={job.status} />
      </Row>
      <Text variant="smallStrong">
        {job.pickupAddress}
        {job.dropoffAddress ? <Text variant="small" colour="secondary">{` ${t('job.to')} `}</Text> : null}
        {job.dropoffAddress}
      </Text>
      <Text variant="small" colour="secondary">
        {[title, job.clientName, job.driverName].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { gap: space.xs, padding: space.md, borderRadius: radius.banner } });
