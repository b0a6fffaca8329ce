import { StyleSheet, Text } from 'react-native';
import { typography } from '../../constants/theme.js';
import { useSurface } from './Surface.js';

const LARGE_FONT_SIZE = 24;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

export const AppText = ({
  variant = 'body',
  tone = 'primary',
  isCentered = false,
  isHeading = false,
  style,
  ...textProps
}) => {
  const surface = useSurface();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: surface.text[tone] },
        isCentered && styles.centered,
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // If layout rounding makes the frame lower than a fixed lineHeight, no font
  // size fits and iOS draws the text at 4 points.
  fitted: { lineHeight: undefined, includeFontPadding: false },
});
