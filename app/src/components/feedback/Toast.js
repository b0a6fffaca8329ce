import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { animations } from './animations.js';
import { hideToast } from './overlayStore.js';

export const Toast = ({ toast }) => {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // Under the header, the toast stays clear of the back button, the keyboard, the tab bar and pinned buttons.
  return (
    <View style={[styles.container, { top: insets.top + sizes.glove }]}>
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
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.darkRaised,
    boxShadow: shadows.raised,
  },
  message: { color: colors.white },
});
