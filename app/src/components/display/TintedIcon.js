import { StyleSheet, View } from 'react-native';
import { useSurface } from '../layout/Surface.js';

export const TintedIcon = ({ icon: Icon, tone = 'accent', size = 40 }) => {
  const surface = useSurface();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: surface.tint[tone],
        },
      ]}
    >
      <Icon size={size / 2} color={surface.text[tone]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
