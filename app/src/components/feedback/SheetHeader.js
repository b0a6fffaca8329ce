import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { IconButton } from '../controls/IconButton.js';
import { ColorDot } from '../display/ColorDot.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';

export const SheetHeader = ({
  title,
  subtitle,
  kind,
  kindColor = colors.accent,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start" style={styles.header}>
      <Stack gap="xs" isFlexible style={styles.text}>
        {kind ? (
          <Row>
            <ColorDot color={kindColor} />
            <AppText variant="label" tone="secondary">
              {kind}
            </AppText>
          </Row>
        ) : null}
        {title ? (
          <AppText variant="heading" isHeading numberOfLines={3}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
      </Stack>
      <IconButton
        icon={X}
        label={t('actions.close')}
        size="small"
        onPress={onClose}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { paddingTop: spacing.sm },
});
