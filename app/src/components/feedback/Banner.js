import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { fonts, radii, sizes, spacing } from '../../constants/theme.js';
import { PillButton } from '../controls/PillButton.js';
import { RowFrame } from '../display/RowFrame.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { useSurface } from '../layout/Surface.js';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export const Banner = ({
  tone = 'accent',
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  actionLabel,
  onAction,
  onPress,
}) => {
  const surface = useSurface();
  const hasAction = Boolean(actionLabel && onAction);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: surface.tint[tone] }]}
    >
      <RowFrame onPress={onPress}>
        <Row gap="md" align="flex-start" isFlexible>
          <Icon size={sizes.icon} color={surface.text[tone]} />
          <Stack gap="xxs" isFlexible>
            {title ? (
              <AppText variant="row" tone={tone}>
                {title}
              </AppText>
            ) : null}
            {message ? (
              <AppText
                variant={title ? 'detail' : 'row'}
                tone={title ? 'neutral' : tone}
                style={!title && styles.soleMessage}
              >
                {message}
              </AppText>
            ) : null}
            {hasAction && (
              <PillButton
                label={actionLabel}
                onPress={onAction}
                variant="secondary"
                size="small"
                style={styles.action}
              />
            )}
          </Stack>
        </Row>
        {onPress ? <ChevronRight size={18} color={surface.text[tone]} /> : null}
      </RowFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
  soleMessage: { fontFamily: fonts.medium },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
