import { useNavigation } from '@react-navigation/native';

/** Returns a handler that shows a tab of the hub, from inside the hub or elsewhere. */
export const useOpenStableTab = (stableId, tab) => {
  const navigation = useNavigation();
  return () => navigation.navigate('Stable', { stableId, tab }, { pop: true });
};
