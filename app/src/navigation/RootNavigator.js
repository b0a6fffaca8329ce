import { NavigationContainer } from '@react-navigation/native';
import { ExtensionSlot } from '../components/extensions/ExtensionSlot.js';
import { AccountProvider } from '../contexts/AccountProvider.js';
import { useSession } from '../hooks/account/useSession.js';
import { LaunchScreen } from '../screens/sync/LaunchScreen.js';
import { listScreens } from './features.js';
import { navigationRef, openDeferredScreen } from './openScreen.js';
import { navigationTheme } from './navigationTheme.js';
import { ScreenStack } from './ScreenStack.js';
import { TabNavigator } from './TabNavigator.js';

const signedOutScreens = listScreens('signedOutScreens');

export const RootNavigator = () => {
  const { status, user, token, store, restoreSession } = useSession();

  if (status === 'signedOut' || status === 'expired') {
    return (
      <NavigationContainer theme={navigationTheme}>
        <ScreenStack screens={signedOutScreens} />
      </NavigationContainer>
    );
  }
  if (status !== 'signedIn') {
    return (
      <LaunchScreen hasFailed={status === 'failed'} onRetry={restoreSession} />
    );
  }
  return (
    <AccountProvider key={user.id} user={user} token={token} store={store}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={openDeferredScreen}
      >
        <TabNavigator />
      </NavigationContainer>
      <ExtensionSlot slot="app.background" />
    </AccountProvider>
  );
};
