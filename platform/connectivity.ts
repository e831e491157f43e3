import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/types/platform/system';

export function createConnectivity(): Connectivity {
  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online, so that requests are attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
