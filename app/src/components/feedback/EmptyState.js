import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { PillButton } from '../controls/PillButton.js';
import { HoofprintMark } from '../display/HoofprintMark.js';
import { TintedIcon } from '../display/TintedIcon.js';
import { AppText } from '../layout/AppText.js';
import { Stack } from '../layout/Stack.js';

export const EmptyState = ({
  icon = HoofprintMark,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  isCompact = false,
  style,
  children,
}) => (
  <Stack
    gap={isCompact ? 'md' : 'lg'}
    align="center"
    style={[styles.container, !isCompact && styles.fullHeight, style]}
  >
    <TintedIcon icon={icon} tone={tone} size={isCompact ? 48 : 72} />
    <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.text}>
      <AppText
        variant={isCompact ? 'cardTitle' : 'heading'}
        isHeading
        isCentered
      >
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
    </Stack>
    {actionLabel && onAction ? (
      <PillButton
        label={actionLabel}
        onPress={onAction}
        size={isCompact ? 'small' : 'regular'}
        style={styles.action}
      />
    ) : null}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  fullHeight: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
});
