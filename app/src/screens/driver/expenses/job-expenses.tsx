import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { totalOf } from '@berlina/domain/driving/expense-totals';
import { type ExpenseType, expenseType } from '@berlina/domain/jobs/schemas';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row, Ruled } from '@/components/common/layout';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { expenseIcons } from '@/components/jobs/expense-icons';
import { space } from '@/constants/layout';
import { useExpensesOf } from '@/hooks/use-my-jobs';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';
import type { MyJob } from '@/offline/driver-view';

import { ExpenseRow } from './expense-row';
import type { ExpenseDraft } from './expense-sheet';

export function JobExpenses({
  job,
  onOpen,
}: {
  job: MyJob;
  onOpen: (draft: ExpenseDraft) => void;
}): ReactElement | null {
  const t = useTranslate();
  const formats = useFormats();
  const expenses = useExpensesOf(job);
  if (expenses.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('tabs.Expenses')}>
        <Text variant="strong" figures>
          {formats.money(totalOf(expenses))}
        </Text>
      </SectionTitle>
      <Card>
        <Ruled>
          {expenses.map((expense) => (
            <ExpenseRow key={expense.id} expense={expense} onOpen={onOpen} />
          ))}
        </Ruled>
      </Card>
    </>
  );
}

export function ExpenseTiles({ onChoose }: { onChoose: (type: ExpenseType) => void }): ReactElement {
  const t = useTranslate();
  const tiles = expenseType.options.map((type) => (
    <Card key={type} onPress={() => onChoose(type)} style={styles.tile}>
      <Icon name={expenseIcons[type]} colour="gold" />
      <Text variant="small">{t(`job.expenseType.${type}`)}</Text>
    </Card>
  ));
  return (
    <>
      <SectionTitle quiet title={t('expenses.addOne')} />
      <Row gap="sm" wrap>
        {/* In pairs, so that where four don't fit, none is left alone on a line. */}
        <View style={styles.pair}>{tiles.slice(0, 2)}</View>
        <View style={styles.pair}>{tiles.slice(2)}</View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: 72, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
});
