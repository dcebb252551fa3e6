import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../system';
import {onlyChanges} from './onlyChanges';

/** Call once: configuring NetInfo drops every earlier subscription. */
export function createNetwork(serverUrl: string): Network {
  // Left alone, NetInfo on iOS asks a Google address whether the phone is online.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  });

  return {
    subscribe(onChange) {
      const report = onlyChanges(onChange);
      // Null means not known yet, which is worth a try.
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        report(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
