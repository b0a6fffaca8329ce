import { View } from 'react-native';

export const ColorDot = ({ color, size = 8, style }) => (
  <View
    style={[
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      },
      style,
    ]}
  />
);
