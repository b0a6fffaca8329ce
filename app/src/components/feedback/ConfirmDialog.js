import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants/theme.js';
import { PillButton } from '../controls/PillButton.js';
import { AppText } from '../layout/AppText.js';
import { ScrollArea } from '../layout/ScrollArea.js';
import { Stack } from '../layout/Stack.js';
import { Surface } from '../layout/Surface.js';
import { Backdrop } from './Backdrop.js';
import { resolveConfirmation } from './overlayStore.js';

const cancelConfirmation = () => resolveConfirmation(false);

/** A plain view instead of a Modal, so that it can appear while a sheet opens or closes. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
}) => {
  const { t } = useTranslation();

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
        cancelConfirmation();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Backdrop onPress={cancelConfirmation} />
      <Surface name="card">
        <Stack gap="xl" style={styles.dialog}>
          <ScrollArea alwaysBounceVertical={false} contentStyle={styles.text}>
            <AppText variant="section" isHeading>
              {title}
            </AppText>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
          </ScrollArea>
          <Stack gap="sm">
            <PillButton
              label={confirmLabel ?? t('actions.confirm')}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <PillButton
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={cancelConfirmation}
            />
          </Stack>
        </Stack>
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
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  text: { gap: spacing.sm },
});
