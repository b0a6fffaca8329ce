import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { getButtonColors } from './buttonColors.js';
import { Touchable } from './Touchable.js';
import { useAsyncAction } from './useAsyncAction.js';

const DIAMETERS = {
  small: sizes.target,
  regular: sizes.iconButton,
  large: sizes.glove,
};
const ICON_SIZES = { small: 20, regular: 22, large: 28 };
const MAX_BADGE_COUNT = 99;

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  variant = 'neutral',
  size = 'regular',
  badgeCount = 0,
  style,
  ...touchableProps
}) => {
  const { background, content } = getButtonColors(variant, useSurface());
  const { isPending, runAction } = useAsyncAction(onPress);

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-busy={isPending}
      onPress={() => runAction()}
      style={[
        styles.circle,
        {
          width: DIAMETERS[size],
          height: DIAMETERS[size],
          backgroundColor: background,
        },
        style,
      ]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        <Icon size={ICON_SIZES[size]} color={content} strokeWidth={2.2} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  badgeText: { color: colors.white },
});
