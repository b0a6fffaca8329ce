import { DefaultTheme } from '@react-navigation/native';
import { colors } from '../constants/theme.js';

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
  },
};

// Every screen draws its own header.
export const SCREEN_OPTIONS = { headerShown: false };
