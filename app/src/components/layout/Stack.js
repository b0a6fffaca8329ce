import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

export const Stack = ({
  gap = 'md',
  align,
  isFlexible = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      { gap: spacing[gap], alignItems: align },
      isFlexible && styles.flexible,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({ flexible: { flex: 1 } });
