import NetInfo from '@react-native-community/netinfo';

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetworkStatus(): NetworkStatus {
  // NetInfo's reachability probe calls a third-party host; API replies show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, and requests may then still succeed.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
