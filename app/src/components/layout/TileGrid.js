import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

// Below this width, at a font scale of 1, a half-width tile breaks an amount across lines.
const MIN_TWO_COLUMN_WIDTH = 320;

/** Without `columnCount`: two columns, or one when the text is too large for two. */
export const TileGrid = ({
  columnCount: fixedColumnCount,
  style,
  children,
}) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount =
    fixedColumnCount ?? (width < MIN_TWO_COLUMN_WIDTH * fontScale ? 1 : 2);
  return (
    <View style={[styles.grid, style]}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[
            styles.cell,
            { width: `${Math.floor(10000 / columnCount) / 100}%` },
          ]}
        >
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
