import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary, OverlayHost } from './src/components/index.js';
import { colors } from './src/constants/theme.js';
import { FeaturesContext } from './src/contexts/FeaturesContext.js';
import { ServicesContext } from './src/contexts/ServicesContext.js';
import { SessionContext } from './src/contexts/SessionContext.js';
import { i18n, initializeI18n } from './src/i18n/i18n.js';
import { getDeviceLanguage, restoreLanguage } from './src/i18n/language.js';
import { features, listContributions } from './src/navigation/features.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createSession } from './src/store/session.js';

// Android can destroy and recreate the root view while the foreground service
// keeps JavaScript running, so a session outlives the component.
const sessionsByServices = new WeakMap();

const getSession = services => {
  if (!sessionsByServices.has(services)) {
    initializeI18n({
      language: getDeviceLanguage(),
      translations: Object.fromEntries(
        features.map(({ name, translations }) => [name, translations]),
      ),
    });
    const session = createSession({
      services,
      recordTypes: listContributions('recordTypes'),
      storeModules: listContributions('storeModules'),
      getLanguage: () => i18n.language,
    });
    sessionsByServices.set(services, session);
  }
  return sessionsByServices.get(services);
};

export const App = ({ services }) => {
  const [session] = useState(() => getSession(services));

  useEffect(() => {
    restoreLanguage()
      .catch(services.crashReports.recordError)
      .then(session.restoreSession);
  }, [services, session]);

  return (
    <ServicesContext value={services}>
      <FeaturesContext value={features}>
        <SessionContext value={session}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ErrorBoundary onError={services.crashReports.recordError}>
                <RootNavigator />
              </ErrorBoundary>
              <OverlayHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </FeaturesContext>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({
  // Opaque, because the native splash stays behind the root view.
  root: { flex: 1, backgroundColor: colors.page },
});
