import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useTranslate } from '@/hooks/use-translate';

export function ImportProgress({ progress }: { progress: number }): ReactElement {
  const t = useTranslate();
  const { neutralTint, goldFill } = usePalette();
  const percent = Math.round(progress * 100);

  return (
    <Card>
      <SectionTitle title={t('importing.saving')}>
        <Text variant="time" figures>{`${percent}%`}</Text>
      </SectionTitle>
      <View
        accessible
        role="progressbar"
        aria-label={t('importing.saving')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: neutralTint }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: goldFill }]} />
      </View>
      <Text variant="small" colour="secondary">
        {t('importing.allOrNothing')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, minWidth: 10, borderRadius: radius.pill } });
