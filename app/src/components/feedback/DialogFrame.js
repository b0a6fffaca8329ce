import { useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, shadows, spacing } from '../../constants/theme.js';
import { Surface } from '../layout/Surface.js';
import { animations } from './animations.js';
import { Backdrop } from './Backdrop.js';

/** A plain view instead of a Modal, so that it can appear while a sheet opens or closes. */
export const DialogFrame = ({
  role = 'dialog',
  title,
  onDismiss,
  hasSpringEntrance = false,
  children,
}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View
      role={role}
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Backdrop onPress={onDismiss} />
      <Surface name="card">
        <Animated.View
          style={[styles.dialog, hasSpringEntrance && animations.spring]}
        >
          {children}
        </Animated.View>
      </Surface>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
