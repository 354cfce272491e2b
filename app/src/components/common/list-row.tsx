import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@berlina/domain/core/palette';

import { height, space } from '@/constants/layout';
import { useLargeText } from '@/hooks/use-large-text';

import { Icon, type IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props extends PropsWithChildren {
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  title: string;
  detail?: string | null;
  /** A figure at the end of the row. */
  value?: string;
  onPress?: () => void;
}

/** One line of a card. Its children stand at the end, outside the tappable part, so they may be buttons. */
export function ListRow({ icon, tone, leading, title, detail, value, onPress, children }: Props): ReactElement {
  const Main = onPress ? Touchable : View;
  const hasLargeText = useLargeText();
  const figure = value ? (
    <Text variant="strong" figures>
      {value}
    </Text>
  ) : null;
  return (
    <Row gap="sm">
      <Main onPress={onPress} style={styles.main}>
        {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" colour="secondary">
              {detail}
            </Text>
          ) : null}
          {hasLargeText && figure}
        </Stack>
        {!hasLargeText && figure}
        {onPress && !value && children === undefined && <Icon name="chevron-right" colour="secondary" />}
      </Main>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: height.touch },
});
