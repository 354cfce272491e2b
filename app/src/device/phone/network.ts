import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../device';

export function createNetwork(serverUrl: string): Network {
  // Left alone, it would call a Google address.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, reachabilityTest: async ({ ok }) => ok });
  return { onChange: (handler) => NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)) };
}
