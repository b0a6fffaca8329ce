import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';

const getInitials = name =>
  name
    .trim()
    .split(/\s+/)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

export const Avatar = ({ name, uri, size = sizes.target }) => (
  <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
    <AppText
      variant="row"
      allowFontScaling={false}
      style={[
        styles.initials,
        { fontSize: size * 0.38, lineHeight: size * 0.5 },
      ]}
    >
      {getInitials(name ?? '')}
    </AppText>
    {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  initials: { color: colors.accent },
});
