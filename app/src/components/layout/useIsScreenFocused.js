import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like React Navigation's useIsFocused, but returns true outside a navigator. */
export const useIsScreenFocused = () => {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    listener => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
};
