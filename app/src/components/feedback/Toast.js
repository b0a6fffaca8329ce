import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { animations } from './animations.js';
import { hideToast } from './overlayStore.js';

export const Toast = ({ toast }) => {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // At the top, the toast stays clear of the keyboard, the tab bar and pinned buttons.
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View role="status" style={[styles.toast, animations.drop]}>
        <AppText variant="bodyStrong" isCentered style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.darkRaised,
    boxShadow: shadows.raised,
  },
  message: { color: colors.white },
});
