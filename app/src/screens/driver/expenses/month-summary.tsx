import type { ReactElement } from 'react';

import { isOwedToDriver, totalOf } from '@berlina/domain/driving/expense-totals';
import { expenseType } from '@berlina/domain/jobs/schemas';

import { Card, HeroCard } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Fact, Facts } from '@/components/common/facts';
import { HeroFigure } from '@/components/common/hero-figure';
import { Row, Rule } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyExpense } from '@/offline/driver-view';

export function MonthSummary({ expenses }: { expenses: MyExpense[] }): ReactElement {
  const t = useTranslate();
  const { money } = useFormats();
  const owedCents =
    totalOf(useDriverState('expenses').filter(isOwedToDriver)) + (useDriverState('snapshot')?.owedEarlierCents ?? 0);
  const unsentCount = expenses.filter(({ isUnsent }) => isUnsent).length;

  return (
    <>
      <HeroCard>
        <Row gap="sm" spread wrap>
          <HeroFigure label={t('expenses.monthTotal')} value={money(totalOf(expenses))} />
          {unsentCount > 0 && (
            <Chip
              tone="neutral"
              icon="cloud-upload-outline"
              label={t('expenses.unsentCount', { count: unsentCount })}
            />
          )}
        </Row>
        <Rule />
        <Facts>
          {expenseType.options.map((type) => (
            <Fact
              key={type}
              label={t(`job.expenseType.${type}`)}
              value={money(totalOf(expenses.filter((expense) => expense.type === type)))}
            />
          ))}
        </Facts>
      </HeroCard>
      <Card>
        <ListRow
          icon="wallet-outline"
          tone="success"
          title={t('expenses.owed')}
          detail={t('expenses.owedHint')}
          value={money(owedCents)}
        />
      </Card>
    </>
  );
}
