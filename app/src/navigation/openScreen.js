import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let deferredRoute = null;

/** Opens a screen in the current tab from outside a screen, as for a notification. */
export const openScreen = (name, params) => {
  if (navigationRef.isReady()) {
    navigationRef.navigate(name, params);
  } else {
    deferredRoute = { name, params };
  }
};

export const openDeferredScreen = () => {
  if (deferredRoute) {
    navigationRef.navigate(deferredRoute.name, deferredRoute.params);
    deferredRoute = null;
  }
};
