import NetInfo from '@react-native-community/netinfo';

import { MINUTE_MS } from '@berlina/domain/core/time';

import type { Network } from '../device';

// On iOS NetInfo polls while online, by default every minute. The socket's heartbeat already detects a lost connection.
const REACHABILITY_INTERVAL_MS = 15 * MINUTE_MS;

export function createNetwork(serverUrl: string): Network {
  // Left alone, it would call a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async ({ ok }) => ok,
    reachabilityLongTimeout: REACHABILITY_INTERVAL_MS,
  });
  return { onChange: (handler) => NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)) };
}
