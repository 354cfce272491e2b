import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shiftMonth } from '@berlina/domain/core/time';

import { radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

export function MonthStepper({ month, onChange }: { month: string; onChange: (month: string) => void }): ReactElement {
  const t = useTranslate();
  return (
    <Row spread style={[styles.track, { backgroundColor: usePalette().surface }]}>
      <Button
        round
        look="surface"
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="heading">{useFormats().day(`${month}-01`, 'month')}</Text>
      <Button
        round
        look="surface"
        icon="chevron-right"
        label={t('common.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radius.pill } });
