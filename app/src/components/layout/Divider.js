import { StyleSheet, View } from 'react-native';
import { useSurface } from './Surface.js';

export const Divider = ({ style }) => {
  const surface = useSurface();
  return (
    <View style={[styles.line, { backgroundColor: surface.line }, style]} />
  );
};

const styles = StyleSheet.create({ line: { height: 1 } });
