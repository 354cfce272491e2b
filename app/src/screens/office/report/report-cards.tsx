import { type ReactElement, useState } from 'react';

import { expenseType } from '@berlina/domain/jobs/schemas';
import type { ReportRow } from '@berlina/domain/records/schemas';

import { BarChart } from '@/components/common/bar-chart';
import { Button } from '@/components/common/button';
import { Card, HeroCard } from '@/components/common/card';
import { Detail, Details, Fact, Facts } from '@/components/common/facts';
import { HeroFigure } from '@/components/common/hero-figure';
import { IconCircle, Initials } from '@/components/common/icon-circle';
import { Rule } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { expenseIcons } from '@/components/jobs/expense-icons';
import { useTimeWords } from '@/hooks/use-clock';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { SettleSheet } from './settle-sheet';

const MAX_BARS = 6;

export function ReportTotals({ rows }: { rows: ReportRow[] }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { duration } = useTimeWords();
  const sumOf = (figure: 'jobs' | 'minutes' | 'km' | 'totalCents' | 'owedCents'): number =>
    rows.reduce((sum, row) => sum + row[figure], 0);
  const bars = rows.flatMap(({ id, name, km }) =>
    name
      ? {
          key: id,
          value: km,
          valueLabel: formats.number(km),
          label: name.replace(/ .*/, ''),
          description: `${name}: ${formats.km(km)}`,
        }
      : [],
  );

  return (
    <HeroCard>
      <HeroFigure label={t('report.driven')} value={formats.km(sumOf('km'))} />
      <BarChart bars={bars.slice(0, MAX_BARS)} />
      <Rule />
      <Facts>
        <Fact label={t('report.jobs')} value={formats.number(sumOf('jobs'))} />
        <Fact label={t('report.hours')} value={duration(sumOf('minutes'))} />
        <Fact label={t('tabs.Expenses')} value={formats.money(sumOf('totalCents'))} />
        <Fact label={t('report.owed')} value={formats.money(sumOf('owedCents'))} />
      </Facts>
    </HeroCard>
  );
}

export function ReportCard({
  row,
  month,
  isDriver,
}: {
  row: ReportRow;
  month: string;
  isDriver: boolean;
}): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { duration } = useTimeWords();
  const [isSettling, setSettling] = useState(false);
  const name = row.name ?? t('report.noVehicle');

  return (
    <Card>
      <ListRow
        leading={isDriver ? <Initials name={name} /> : <IconCircle icon="car-outline" />}
        title={name}
        detail={`${t('job.count', { count: row.jobs })}, ${duration(row.minutes)}`}
        value={formats.km(row.km)}
      />
      {row.totalCents > 0 && (
        <Details>
          {expenseType.options.map(
            (type) =>
              row.expenseCents[type] > 0 && (
                <Detail
                  key={type}
                  icon={expenseIcons[type]}
                  text={`${t(`job.expenseType.${type}`)} ${formats.money(row.expenseCents[type])}`}
                />
              ),
          )}
        </Details>
      )}
      {isDriver && row.totalCents > 0 && (
        <Button
          look={row.owedCents > 0 ? 'tinted' : 'outline'}
          label={
            row.owedCents > 0 ? t('report.toSettle', { amount: formats.money(row.owedCents) }) : t('report.seeExpenses')
          }
          onPress={() => setSettling(true)}
        />
      )}
      {isSettling && <SettleSheet driverId={row.id} name={name} month={month} onClose={() => setSettling(false)} />}
    </Card>
  );
}
