import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@berlina/domain/core/palette';

import { height, radius } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  onPress?: () => void;
}

/** A line of news. Its children, such as a button, stand at the end. */
export function Banner({
  tone = 'neutral',
  icon = 'alert-circle-outline',
  title,
  message,
  onPress,
  children,
}: Props): ReactElement {
  const look = [styles.banner, { backgroundColor: usePalette()[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} colour={tone} />
      <Text variant="small" colour={tone} grow>
        {title ? <Text variant="smallStrong" colour={tone}>{`${title} `}</Text> : null}
        {message}
      </Text>
      {onPress ? <Icon name="chevron-right" colour={tone} /> : children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: height.touch,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.banner,
  },
});
