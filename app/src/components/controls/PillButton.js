import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';
import { getButtonColors } from './buttonColors.js';
import { Touchable } from './Touchable.js';
import { useAsyncAction } from './useAsyncAction.js';

const LABEL_VARIANTS = { small: 'row', regular: 'button', large: 'cardTitle' };
const ICON_SIZES = { small: 16, regular: 20, large: 24 };

export const PillButton = ({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  style,
  ...touchableProps
}) => {
  const {
    background,
    content,
    border = colors.transparent,
  } = getButtonColors(variant, useSurface());
  const { isPending, runAction } = useAsyncAction(onPress);
  const hasSpinner = isBusy || isPending;

  return (
    <Touchable
      aria-label={label}
      aria-busy={hasSpinner}
      isDisabled={isDisabled}
      onPress={hasSpinner ? undefined : () => runAction()}
      style={[
        styles.pill,
        styles[size],
        { backgroundColor: background, borderColor: border },
        variant === 'primary' && size !== 'small' && !isDisabled && styles.glow,
        isFlexible && styles.flexible,
        style,
      ]}
      {...touchableProps}
    >
      {/* The hidden label keeps the width stable under the spinner. */}
      <Row justify="center" style={hasSpinner && styles.hidden}>
        {Icon ? (
          <Icon size={ICON_SIZES[size]} color={content} strokeWidth={2.4} />
        ) : null}
        <AppText
          variant={LABEL_VARIANTS[size]}
          isCentered
          style={[styles.label, { color: content }]}
        >
          {label}
        </AppText>
      </Row>
      {hasSpinner ? (
        <ActivityIndicator
          aria-hidden
          color={content}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
  small: { minHeight: sizes.target, paddingHorizontal: spacing.lg },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  large: { minHeight: sizes.glove, paddingHorizontal: spacing.xl },
  glow: { boxShadow: shadows.glow },
  flexible: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
