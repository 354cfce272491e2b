import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/constants/layout';

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
