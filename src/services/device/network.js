import NetInfo from '@react-native-community/netinfo';

/** Whether the phone has a network, now and at each change. */
export function createNetwork() {
  // NetInfo's own probe calls Google. Requests to the portal tell us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // Null means "not known yet", which is no reason to stop trying.
      return NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
    },
  };
}
