import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, radii, shadows, spacing } from '../../constants/theme.js';
import { Surface } from '../layout/Surface.js';
import { useAndroidBackButton } from '../layout/useAndroidBackButton.js';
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

  useAndroidBackButton(onDismiss);

  return (
    <View
      role={role}
      aria-modal
      // View does not map aria-modal to its iOS equivalent.
      accessibilityViewIsModal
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
