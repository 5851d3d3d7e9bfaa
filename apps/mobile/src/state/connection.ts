import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { serverUrl } from '../native/server';

export const useConnection = create(() => ({ offline: false }));

export const useOffline = (): boolean => useConnection((connection) => connection.offline);

/**
 * Offline means that the phone has no network. A server that does not answer is another matter:
 * the request fails and offers Retry. So netinfo's own probe is not needed, and spends no data.
 */
export function watchConnection(): () => void {
  // By default netinfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: false,
  });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ offline: isConnected === false }),
  );
}
