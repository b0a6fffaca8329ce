import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useOverlayStore } from '../../../app/src/components/feedback/overlayStore.js';
import { OverlayHost, Screen } from '../../../app/src/components/index.js';
import { ServicesContext } from '../../../app/src/contexts/ServicesContext.js';
import { initializeI18n } from '../../../app/src/i18n/i18n.js';
import { createMemoryServices } from './memoryServices.js';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Home' }, { name: 'Subject' }] };

const HomeScreen = () => <Screen title="Home" />;

/** Renders `component` above a screen titled "Home", with no session or store. */
export const renderPushedScreen = async component => {
  const services = createMemoryServices();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  await initializeI18n({ language: 'en' });
  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <NavigationContainer initialState={INITIAL_STATE}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Subject" component={component} />
            </Stack.Navigator>
          </NavigationContainer>
          <OverlayHost />
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return { services };
};
