import type { ReactElement } from 'react';

import { isOwedToDriver, totalOf } from '@berlina/domain/driving/expense-totals';
import { expenseType } from '@berlina/domain/jobs/schemas';

import { Card, HeroCard } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Fact, Facts } from '@/components/common/facts';
import { Row, Rule, Stack } from '@/components/common/layout';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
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
          <Stack gap="none">
            <Text variant="small" colour="gold">
              {t('expenses.monthTotal')}
            </Text>
            <Text variant="display" figures maxFontSizeMultiplier={1.2}>
              {money(totalOf(expenses))}
            </Text>
          </Stack>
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
