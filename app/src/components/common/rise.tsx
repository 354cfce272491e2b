import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_MS, space } from '@/constants/layout';

/** Comes up into place when it mounts. Reanimated skips the motion under Reduce Motion. */
export function Rise({ style, ...props }: ViewProps): ReactElement {
  const offset = useSharedValue<number>(space.xxl);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS })), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, rising]} />;
}
