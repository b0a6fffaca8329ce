import { StyleSheet } from 'react-native';
import { fonts, radii, sizes, spacing } from '../../constants/theme.js';
import { ColorDot } from '../display/ColorDot.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { Touchable } from './Touchable.js';

/** A toggle when `isSelected` is a boolean, otherwise a plain button. */
export const Chip = ({
  label,
  icon: Icon,
  color,
  isSelected,
  ...touchableProps
}) => {
  const surface = useSurface();
  const tone = isSelected ? 'inverse' : 'primary';
  const chipColors = isSelected
    ? {
        backgroundColor: surface.text.primary,
        borderColor: surface.text.primary,
      }
    : { borderColor: surface.outline };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.chip, chipColors]}
      {...touchableProps}
    >
      {color ? <ColorDot color={color} /> : null}
      {Icon ? <Icon size={16} color={surface.text[tone]} /> : null}
      <AppText variant="row" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: 288,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontFamily: fonts.semiBold },
});
