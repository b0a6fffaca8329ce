import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SCREEN_OPTIONS } from './navigationTheme.js';

const Stack = createNativeStackNavigator();

export const ScreenStack = ({ screens, ...navigatorProps }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} {...navigatorProps}>
    {screens.map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
