import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  fileName: string;
  rowCount: number;
  /** From 0 to 1. It stays at 0 while the file is uploaded and checked. */
  progress: number;
}

export function ImportProgress({ fileName, rowCount, progress }: Props): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { neutralTint, gold, goldFill } = usePalette();
  const percent = Math.round(progress * 100);

  return (
    <Card>
      <ListRow
        icon="file-table-outline"
        title={fileName}
        detail={t('importing.rows', { count: rowCount, shown: formats.number(rowCount) })}
      >
        <ActivityIndicator aria-hidden color={gold} />
      </ListRow>
      <SectionTitle title={t(progress > 0 ? 'importing.saving' : 'importing.checkingRows')}>
        {progress > 0 && <Text variant="heading" figures>{`${percent}%`}</Text>}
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
