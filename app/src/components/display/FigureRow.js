import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { Row } from '../layout/Row.js';
import { TileGrid } from '../layout/TileGrid.js';
import { Figure } from './Figure.js';

export const FigureRow = ({ figures, size = 'small', columnCount, testID }) => {
  const cells = figures
    .filter(Boolean)
    .map(figure => (
      <Figure
        key={figure.label}
        size={size}
        style={styles.figure}
        {...figure}
      />
    ));
  return (
    <View testID={testID}>
      {columnCount ? (
        <TileGrid columnCount={columnCount} style={styles.grid}>
          {cells}
        </TileGrid>
      ) : (
        <Row gap="md" align="flex-start" isWrapping>
          {cells}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  grid: { rowGap: spacing.xs },
});
