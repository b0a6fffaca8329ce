import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { TabBarVisibleContext } from '../components/index.js';
import { useRefresh } from '../hooks/sync/useSyncStatus.js';
import { listScreens } from './features.js';
import { SCREEN_OPTIONS } from './navigationTheme.js';
import { ScreenStack } from './ScreenStack.js';
import { TabBar } from './TabBar.js';
import { TABS } from './tabs.js';

const Tab = createBottomTabNavigator();

const fullScreens = new Map(listScreens('fullScreens'));
// Every stack has every screen, so a link opens within the current tab.
const screens = [...listScreens('screens'), ...fullScreens];
const tabs = TABS.filter(tab =>
  screens.some(([name]) => name === tab.homeScreen),
);

const renderScreenLayout = ({ route, children }) => (
  <TabBarVisibleContext value={!fullScreens.has(route.name)}>
    {children}
  </TabBarVisibleContext>
);

const renderTabBar = ({ state, navigation }) =>
  fullScreens.has(
    getFocusedRouteNameFromRoute(state.routes[state.index]),
  ) ? null : (
    <TabBar state={state} navigation={navigation} />
  );

export const TabNavigator = () => {
  const refresh = useRefresh();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenListeners={{ tabPress: refresh }}
      tabBar={renderTabBar}
    >
      {tabs.map(({ name, homeScreen }) => (
        <Tab.Screen key={name} name={name}>
          {() => (
            <ScreenStack
              screens={screens}
              initialRouteName={homeScreen}
              screenLayout={renderScreenLayout}
            />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};
