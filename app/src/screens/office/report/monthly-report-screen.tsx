import { type ReactElement, useState } from 'react';

import { monthOf } from '@berlina/domain/core/time';
import { exportMonthlyReport, getMonthlyReport } from '@berlina/domain/records/endpoints';
import { type ReportSubject, reportSubject } from '@berlina/domain/records/schemas';

import { itemsOf, useReply } from '@/api/hooks';
import { Button } from '@/components/common/button';
import { CardList } from '@/components/common/card-list';
import { EmptyState } from '@/components/common/empty-state';
import { MonthStepper } from '@/components/common/month-stepper';
import { Screen } from '@/components/common/screen';
import { Segmented } from '@/components/common/segmented';
import { useToday } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { ReportCard, ReportTotals } from './report-cards';

export function MonthlyReportScreen(): ReactElement {
  const t = useTranslate();
  const { api, device } = useServices();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [by, setBy] = useState<ReportSubject>('driver');
  const input = { query: { month, by } };
  const rows = useReply(getMonthlyReport, input, { select: itemsOf });

  const exportCsv = async (): Promise<void> =>
    device.documents.share(await api.download(exportMonthlyReport, input, `${t(`report.by.${by}`)} ${month}.csv`));

  return (
    <Screen
      fixed
      title={t('report.title')}
      actions={
        <Button round writes look="surface" icon="tray-arrow-up" label={t('report.export')} onPress={exportCsv} />
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      <Segmented
        label={t('report.title')}
        options={reportSubject.options.map((value) => ({ value, label: t(`report.by.${value}`) }))}
        value={by}
        onChange={setBy}
      />
      <CardList
        query={rows}
        header={rows.data?.length ? <ReportTotals rows={rows.data} /> : undefined}
        renderItem={(row) => <ReportCard key={row.id} row={row} month={month} isDriver={by === 'driver'} />}
        empty={<EmptyState icon="chart-bar" message={t('report.empty')} />}
      />
    </Screen>
  );
}
