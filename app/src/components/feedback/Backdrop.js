import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '../../constants/theme.js';
import { animations } from './animations.js';

export const Backdrop = ({ onPress }) => (
  <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animations.fade]}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.scrim}
    />
  </Animated.View>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
