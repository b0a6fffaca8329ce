import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, surfaces } from '../../constants/theme.js';
import { ScreenHeader } from './ScreenHeader.js';
import { Stack } from './Stack.js';
import { Surface } from './Surface.js';
import { useBottomInset } from './TabBarVisibleContext.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';

/** The safe areas, header, keyboard avoidance and footer around a screen's body. */
export const ScreenFrame = ({ headerProps, footer, isDark, children }) => {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsScreenFocused();
  const surfaceName = isDark ? 'dark' : 'page';

  return (
    <Surface name={surfaceName}>
      {/* Screens stay mounted under other screens and tabs, so only the focused one sets the style. */}
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {/* Edge-to-edge Android does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={[
          styles.frame,
          {
            backgroundColor: surfaces[surfaceName].background,
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <ScreenHeader {...headerProps} />
        {children}
        {footer ? (
          <Stack
            gap="sm"
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </Surface>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
