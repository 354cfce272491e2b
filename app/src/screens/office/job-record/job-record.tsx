import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { OfficeJob } from '@berlina/domain/jobs/schemas';
import { allows } from '@berlina/domain/jobs/status';
import { getJobRecord, reopenJob } from '@berlina/domain/records/endpoints';

import { useReply, useWrite } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row, Rule } from '@/components/common/layout';
import { askFirst } from '@/components/common/overlays';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslate } from '@/hooks/use-translate';

import { FactsSheet } from './facts-sheet';
import { HeldReportCard } from './held-report-card';
import { OfficeExpenseRow, OfficeExpenseSheet } from './office-expenses';
import { RecordedFacts } from './recorded-facts';

/** What happened on the road, and the office's ways to put it right. */
export function JobRecord({ job }: { job: OfficeJob }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const reopening = useWrite(reopenJob);
  const { expenses = [], held = [] } = useReply(getJobRecord, { params: { id: job.id } }).data ?? {};
  const [sheet, setSheet] = useState<'correct' | 'close' | 'expense' | null>(null);
  const hide = (): void => setSheet(null);
  const wasDriven = job.status === 'started' || job.status === 'closed';

  async function reopen(): Promise<void> {
    const question = {
      title: t('record.reopenTitle'),
      message: t('record.reopenMessage'),
      confirmLabel: t('record.reopenJob'),
    };
    if (await askFirst(question)) await reopening.mutateAsync({ params: job });
  }

  return (
    <>
      {held.map((report) => (
        <HeldReportCard key={report.driverId} job={job} report={report} />
      ))}
      {(wasDriven || expenses.length > 0) && (
        <Card>
          <SectionTitle title={t('record.title')}>
            {wasDriven && (
              <Button
                round
                writes
                look="tinted"
                icon="pencil-outline"
                label={t('record.correct')}
                onPress={() => setSheet('correct')}
              />
            )}
          </SectionTitle>
          {wasDriven && <RecordedFacts job={job} />}
          {(job.driverId || expenses.length > 0) && <Rule />}
          {expenses.map((expense) => (
            <OfficeExpenseRow key={expense.id} expense={expense} />
          ))}
          {job.driverId && (
            <Button writes look="plain" icon="plus" label={t('expenses.addOne')} onPress={() => setSheet('expense')} />
          )}
        </Card>
      )}
      {(wasDriven || job.status === 'assigned') && (
        <Row gap="sm" wrap>
          <Button
            grow
            look="surface"
            icon="file-document-outline"
            label={t('jobSheet.title')}
            onPress={() => navigation.navigate('JobSheet', { jobId: job.id })}
          />
          {allows(job.status, 'closeFromOffice') && (
            <Button
              grow
              writes
              look="surface"
              icon="check"
              label={t('closing.title')}
              onPress={() => setSheet('close')}
            />
          )}
          {allows(job.status, 'reopen') && !job.invoiceId && (
            <Button
              grow
              writes
              look="surface"
              icon="lock-open-variant-outline"
              label={t('record.reopen')}
              onPress={reopen}
            />
          )}
        </Row>
      )}
      {sheet === 'expense' ? (
        <OfficeExpenseSheet jobId={job.id} onClose={hide} />
      ) : (
        sheet && <FactsSheet job={job} closes={sheet === 'close'} onClose={hide} />
      )}
    </>
  );
}
