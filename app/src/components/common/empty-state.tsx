import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function EmptyState({
  icon,
  message,
  action,
}: {
  icon: IconName;
  message: string;
  action?: Action;
}): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: usePalette().goldTint }]}>
        <Icon name={icon} size={32} colour="gold" />
      </View>
      <Text colour="secondary" centred style={styles.message}>
        {message}
      </Text>
      {action && <Button look="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, paddingVertical: space.xxl },
  halo: { padding: 20, borderRadius: radius.pill },
  message: { maxWidth: 300 },
});
