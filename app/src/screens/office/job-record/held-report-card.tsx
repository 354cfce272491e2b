import type { ReactElement } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { reviewHeldReport } from '@berlina/domain/records/endpoints';
import type { HeldReport } from '@berlina/domain/records/schemas';

import { useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Detail } from '@/components/common/facts';
import { Row, Rule } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { askFirst } from '@/components/common/overlays';
import { describeAction } from '@/components/driving/describe-action';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { VersionComparison } from './version-comparison';

export function HeldReportCard({ job, report }: { job: OfficeJob; report: HeldReport }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const review = useWrite(reviewHeldReport);
  const { driverId, driverName, vehiclePlate, actions, facts } = report;

  async function decide(verdict: 'accept' | 'discard'): Promise<void> {
    const question = {
      title: t(`record.${verdict}.title`),
      message: t(`record.${verdict}.message`),
      confirmLabel: t(`record.${verdict}.confirm`),
      destructive: verdict === 'discard',
    };
    if (await askFirst(question))
      await review.mutateAsync({
        params: job,
        body: { driverId, accept: verdict === 'accept', actionCount: actions.length },
      });
  }

  return (
    <Card outline="warningLine">
      <ListRow
        icon="compare-horizontal"
        tone="warning"
        title={t('record.needsReview')}
        detail={t('record.crossed', { name: driverName })}
      />
      {facts && (
        <VersionComparison officeVersion={job} driverVersion={{ ...job, ...facts, driverName, vehiclePlate }} />
      )}
      <Rule />
      {actions.map((action) => (
        <Detail
          key={action.actionId}
          icon="cellphone"
          text={`${formats.dayAndTime(action.at, 'short')}: ${describeAction(action, t, formats)}`}
        />
      ))}
      <Row gap="sm">
        <Button grow writes label={t('record.discard.button')} onPress={() => decide('discard')} />
        <Button grow writes look="tinted" label={t('record.accept.button')} onPress={() => decide('accept')} />
      </Row>
    </Card>
  );
}
