import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Detail } from '@/components/common/facts';
import { useToday } from '@/hooks/use-clock';
import { useDriverState } from '@/hooks/use-my-jobs';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

export function LastUpdate(): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const formats = useFormats();
  const updatedAt = useDriverState('snapshot')?.updatedAt;
  if (!updatedAt) return null;

  const time = formats.timeSeenFrom(today, updatedAt);
  return (
    <View style={styles.centre}>
      <Detail icon="check-circle-outline" text={t('myJobs.updated', { time })} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
