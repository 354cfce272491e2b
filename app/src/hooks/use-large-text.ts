import { useWindowDimensions } from 'react-native';

/** The phone's text is set so large that two things no longer fit side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
