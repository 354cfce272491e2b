import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const SWIPE_POINTS = 40;

/** Props for a view that a sideways drag turns by one page, even when the drag starts on a button. */
export function useSwipe(onSwipe: (pages: 1 | -1) => void): ViewProps {
  const startX = useRef(0);
  const travelOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.pageX - startX.current;

  return {
    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      startX.current = nativeEvent.pageX;
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => Math.abs(travelOf(event)) > SWIPE_POINTS,
    onResponderTerminationRequest: () => false,
    onResponderRelease: (event) => onSwipe(travelOf(event) < 0 ? 1 : -1),
  };
}
