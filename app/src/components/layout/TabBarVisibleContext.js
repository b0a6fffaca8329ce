import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TabBarVisibleContext = createContext(false);

/** Returns the bottom safe-area inset, or 0 when the tab bar already covers it. */
export const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  return useContext(TabBarVisibleContext) ? 0 : insets.bottom;
};
