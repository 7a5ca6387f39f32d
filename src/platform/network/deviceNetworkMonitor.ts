import type NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

export function createDeviceNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  apiBaseUrl: string,
): NetworkMonitor {
  // iOS has no native reachability, and the library's default is to poll a Google URL.
  netInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response, even a 503, shows that the phone is online.
    reachabilityTest: async () => true,
  });

  return {
    // Null means not yet known. Treating it as online avoids an offline banner at launch.
    subscribe: listener =>
      netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
