import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { height, space } from '@/constants/layout';

import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A yes or no, as a row that can be tapped anywhere. */
export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'check-circle' : 'circle-outline'}
        size={26}
        colour={value && !disabled ? 'gold' : 'outline'}
      />
      <Stack gap="none" grow>
        <Text variant="strong" colour={disabled ? 'secondary' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" colour="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: height.touch },
});
