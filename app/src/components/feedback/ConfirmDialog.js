import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { PillButton } from '../controls/PillButton.js';
import { AppText } from '../layout/AppText.js';
import { ScrollArea } from '../layout/ScrollArea.js';
import { Stack } from '../layout/Stack.js';
import { DialogFrame } from './DialogFrame.js';
import { resolveConfirmation } from './overlayStore.js';

const cancelConfirmation = () => resolveConfirmation(false);

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
}) => {
  const { t } = useTranslation();
  return (
    <DialogFrame
      role="alertdialog"
      title={title}
      onDismiss={cancelConfirmation}
    >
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
    </DialogFrame>
  );
};

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
