import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

export const TileGrid = ({ columnCount = 2, style, children }) => (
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
