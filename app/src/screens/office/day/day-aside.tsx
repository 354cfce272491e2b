import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { monthOf } from '@berlina/domain/core/time';

import { Card } from '@/components/common/card';
import { MonthStepper } from '@/components/common/month-stepper';
import { AwayCard } from '@/components/planning/away-card';
import { MonthOfCounts } from '@/components/planning/month-of-counts';
import { space } from '@/constants/layout';

/** Beside the list on a large screen: the month at a glance, and who is away. */
export function DayAside({ date, onPick }: { date: string; onPick: (day: string) => void }): ReactElement {
  const [month, setMonth] = useState(monthOf(date));
  return (
    <ScrollView style={styles.aside} contentContainerStyle={styles.cards}>
      <Card>
        <MonthStepper month={month} onChange={setMonth} />
        <MonthOfCounts month={month} onPick={onPick} />
      </Card>
      <AwayCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 0, alignSelf: 'stretch', width: 400 },
  cards: { gap: space.md, paddingBottom: space.xl },
});
