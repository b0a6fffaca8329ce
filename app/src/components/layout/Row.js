import { StyleSheet } from 'react-native';
import { Stack } from './Stack.js';

export const Row = ({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...stackProps
}) => (
  <Stack
    gap={gap}
    align={align}
    style={[
      styles.row,
      { justifyContent: justify },
      isWrapping && styles.wrapping,
      style,
    ]}
    {...stackProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
