import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../../constants/theme.js';

export const Touchable = ({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
