import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useState } from 'react';
import { typography } from '../../constants/theme.js';
import { useAndroidBackButton } from './useAndroidBackButton.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';

// navigation.canGoBack() is also true on a tab's first screen, which has no back button.
const useDefaultBackHandler = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed =
    state?.type === 'stack' && state.routes[0].key !== route?.key;
  return isPushed ? () => navigation.goBack() : null;
};

/**
 * Decides where the title goes. Under a back button the large title scrolls
 * with the content, and the bar repeats it once it is out of view.
 */
export const useScreenHeader = ({
  title,
  subtitle,
  actions,
  onBack,
  hasCompactTitle = false,
}) => {
  const defaultBackHandler = useDefaultBackHandler();
  const [isScrolled, setIsScrolled] = useState(false);
  const backHandler = onBack === undefined ? defaultBackHandler : onBack;
  const isTitleInContent = Boolean(title && backHandler) && !hasCompactTitle;
  const isFocused = useIsScreenFocused();
  useAndroidBackButton(isFocused ? onBack : null);

  return {
    isTitleInContent,
    headerProps: {
      title,
      subtitle,
      actions,
      onBack: backHandler,
      hasCompactTitle,
      isTitleInContent,
      isScrolled,
    },
    handleScroll: event =>
      setIsScrolled(
        event.nativeEvent.contentOffset.y > typography.title.lineHeight,
      ),
  };
};
