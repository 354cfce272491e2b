import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColourName } from '@berlina/domain/core/palette';

import { space } from '@/constants/layout';
import { useLargeText } from '@/hooks/use-large-text';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** Lays its `Fact`s out in two columns, or more in a very wide card. */
export function Facts({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.facts}>{children}</View>;
}

interface FactProps {
  label: string;
  /** Without one the fact is left out. */
  value: string | null | undefined;
  large?: boolean;
  fullWidth?: boolean;
}

export function Fact({ label, value, large, fullWidth }: FactProps): ReactElement | null {
  const hasLargeText = useLargeText();
  if (!value) return null;
  return (
    <View style={[styles.fact, (fullWidth || hasLargeText) && styles.fullWidth]}>
      <Text variant="caption" colour="secondary">
        {label}
      </Text>
      <Text variant={large ? 'time' : 'strong'} selectable>
        {value}
      </Text>
    </View>
  );
}

/** Lays its `Detail`s out in a line that wraps. */
export function Details({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.details}>{children}</View>;
}

interface DetailProps {
  icon: IconName;
  /** Without one the detail is left out. */
  text: string | null | undefined;
  colour?: ColourName;
}

export function Detail({ icon, text, colour = 'secondary' }: DetailProps): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.detail}>
      <Icon name={icon} colour={colour} />
      <Text variant="small" colour={colour}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { width: '50%', maxWidth: 280, gap: 2, paddingRight: space.sm },
  fullWidth: { width: '100%', maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  detail: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
});
