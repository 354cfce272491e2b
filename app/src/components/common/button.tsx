import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColourName } from '@berlina/domain/core/palette';

import { height, radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { usePress } from '@/hooks/use-press';
import { useOnline } from '@/hooks/use-services';
import { useTranslate } from '@/hooks/use-translate';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  icon?: IconName;
  /** If it returns a promise, the control shows a spinner until that settles, and a toast if it fails. */
  onPress: () => unknown;
  disabled?: boolean;
  /** It needs the server, so it is disabled while offline. */
  writes?: boolean;
}

const looks = {
  gold: { fill: 'goldFill', ink: 'onGold' },
  outline: { ink: 'ink', border: 'buttonBorder' },
  surface: { fill: 'surface', ink: 'ink' },
  plain: { ink: 'gold' },
  quiet: { ink: 'secondary' },
  tinted: { fill: 'goldTint', ink: 'gold' },
  success: { fill: 'successTint', ink: 'success' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} as const;

interface Look {
  fill?: ColourName;
  border?: ColourName;
  ink: ColourName;
}

interface Props extends Action {
  look?: keyof typeof looks;
  /** The height of a screen's main action, and of whatever stands beside it. */
  tall?: boolean;
  grow?: boolean;
  /** A circle with the icon alone. The label is then for screen readers. */
  round?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  disabled,
  writes,
  look = 'outline',
  tall,
  grow,
  round,
  busy,
  style,
}: Props): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { press, pending } = usePress(onPress);
  const isCutOff = !useOnline() && writes;
  const isDisabled = Boolean(disabled || isCutOff);
  const isBusy = busy || pending;

  const usual: Look = looks[look];
  const { fill, border, ink }: Look = isDisabled
    ? { ...usual, fill: usual.fill && 'neutralTint', ink: 'secondary' }
    : usual;
  const side = tall ? height.mainButton : height.touch;
  const shape = round ? { width: side, height: side } : [styles.pill, tall && styles.tall, grow && styles.grow];
  const colours = [
    fill && { backgroundColor: palette[fill] },
    border && { borderWidth: 1, borderColor: palette[border] },
  ];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={isCutOff ? t('common.offline.readOnly') : undefined}
      disabled={isDisabled}
      onPress={busy ? undefined : press}
      style={[styles.button, shape, colours, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} colour={ink} />}
      {!round && (
        <Text variant="strong" colour={ink} centred>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
  },
  pill: { minHeight: height.button, paddingHorizontal: 20, paddingVertical: space.xs, flexShrink: 1 },
  tall: { minHeight: height.mainButton },
  grow: { flexGrow: 1, paddingHorizontal: space.md },
});
