import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // The default reachability test polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not block a request.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
};
