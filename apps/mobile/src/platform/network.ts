import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

// Left to itself, NetInfo would ask Google.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/healthz`,
  reachabilityTest: (response) => Promise.resolve(response.ok),
});

/** Calls the listener now and at each change. Answers with the way to stop. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
