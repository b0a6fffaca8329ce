import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack`, if defined, instead of navigating back. The latest caller has priority. */
export const useAndroidBackButton = onBack => {
  const isEnabled = Platform.OS === 'android' && Boolean(onBack);
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
