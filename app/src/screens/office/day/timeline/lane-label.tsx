import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle, Initials } from '@/components/common/icon-circle';
import { Row, Stack } from '@/components/common/layout';
import { Text } from '@/components/common/text';
import { space } from '@/constants/layout';
import { useTranslate } from '@/hooks/use-translate';

import { laneHeight } from './measures';
import type { Lane } from './use-lanes';

export function LaneLabel({ lane: { icon, title, detail, absence } }: { lane: Lane }): ReactElement {
  const t = useTranslate();
  return (
    <Row style={styles.label}>
      {icon ? <IconCircle icon={icon} /> : <Initials name={title} />}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="small" colour={absence ? 'danger' : 'secondary'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {absence ? t(`away.reason.${absence.reason}`) : detail}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { height: laneHeight(1), paddingRight: space.sm } });
