import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { IconButton } from '../controls/IconButton.js';
import { Row } from '../layout/Row.js';
import { ScrollArea } from '../layout/ScrollArea.js';
import { Stack } from '../layout/Stack.js';
import { Surface } from '../layout/Surface.js';
import { animations } from './animations.js';
import { Backdrop } from './Backdrop.js';
import { OverlayHost } from './OverlayHost.js';
import { resolveConfirmation, useOverlayStore } from './overlayStore.js';
import { SheetHeader } from './SheetHeader.js';
import { useSheetPresentation } from './useSheetPresentation.js';

const SheetModal = ({
  onClose,
  toolbar,
  footer,
  onDelete,
  isFullHeight = false,
  children,
  ...headerProps
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sheetId, isPresented } = useSheetPresentation();
  const hasConfirmation = useOverlayStore(state => state.confirmation !== null);

  const requestClose = () => {
    if (hasConfirmation) {
      resolveConfirmation(false);
    } else {
      onClose();
    }
  };

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={headerProps.title}
      onRequestClose={requestClose}
    >
      {/* On Android a Modal is a separate window, with its own gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Backdrop onPress={requestClose} />
          <Surface name="card">
            <Animated.View
              style={[
                styles.sheet,
                isFullHeight && styles.fullHeight,
                { paddingBottom: insets.bottom },
                animations.rise,
              ]}
            >
              <SheetHeader onClose={requestClose} {...headerProps} />
              {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
              <ScrollArea
                isFullHeight={isFullHeight}
                alwaysBounceVertical={false}
                contentStyle={styles.content}
              >
                {children}
              </ScrollArea>
              {footer || onDelete ? (
                <Row align="flex-end" style={styles.footer}>
                  {onDelete ? (
                    <IconButton
                      icon={Trash2}
                      label={t('actions.delete')}
                      onPress={onDelete}
                      style={styles.circle}
                    />
                  ) : null}
                  <Stack gap="sm" isFlexible>
                    {footer}
                  </Stack>
                </Row>
              ) : null}
            </Animated.View>
          </Surface>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <OverlayHost sheetId={sheetId} />
    </Modal>
  );
};

export const Sheet = ({ isOpen = true, ...sheetProps }) =>
  isOpen ? <SheetModal {...sheetProps} /> : null;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1 },
  toolbar: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  circle: { width: sizes.control, height: sizes.control },
});
