import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { shiftDay } from '@berlina/domain/core/time';

import { Button } from '@/components/common/button';
import { DateSheet } from '@/components/common/date-sheet';
import { Segmented } from '@/components/common/segmented';
import { usePreference } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';
import { useWide } from '@/hooks/use-wide';

export function DateButtons({ date, onPick }: { date: string; onPick: (day: string) => void }): ReactElement {
  const t = useTranslate();
  const isWide = useWide();
  const [isPicking, setPicking] = useState(false);
  const step = (days: number) => () => onPick(shiftDay(date, days));

  return (
    <>
      {isWide && <Button round look="surface" icon="chevron-left" label={t('day.previous')} onPress={step(-1)} />}
      <Button
        round
        look="surface"
        icon="calendar-month-outline"
        label={t('day.pick')}
        onPress={() => setPicking(true)}
      />
      {isWide && <Button round look="surface" icon="chevron-right" label={t('day.next')} onPress={step(1)} />}
      {isPicking && <DateSheet title={t('day.pick')} value={date} onPick={onPick} onClose={() => setPicking(false)} />}
    </>
  );
}

export function ViewSwitch(): ReactElement {
  const t = useTranslate();
  const [view, setView] = usePreference('dayView');
  const options = (['list', 'driver', 'vehicle'] as const).map((value) => ({ value, label: t(`day.view.${value}`) }));
  return <Segmented label={t('day.view.label')} options={options} value={view} onChange={setView} />;
}

export function SearchButton({ round }: { round: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Button
      round={round}
      look="surface"
      icon="magnify"
      label={t('day.search')}
      onPress={() => navigation.navigate('JobSearch')}
      style={!round && styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { minWidth: 200, justifyContent: 'flex-start' } });
