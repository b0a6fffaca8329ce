import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = ({ apiUrl }) => {
  // The default reachability probe goes to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityTest: async response => response.status < 500,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until known; an unknown state counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
