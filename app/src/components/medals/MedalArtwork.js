import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
  Svg,
} from 'react-native-svg';
import { medalColors } from '../../constants/theme.js';
import { FACE_RADIUS, RAYS_PATH } from './medalGeometry.js';
import { MedalIcon } from './MedalIcon.js';

const MEDAL_WIDTH_RATIO = 0.58;

/** A medal centred on rays of its metal, in a square of `size`. */
export const MedalArtwork = ({ level, size }) => {
  const gradientId = useId();
  const medalSize = size * MEDAL_WIDTH_RATIO;
  const color = medalColors[level].base;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, paddingTop: (size - medalSize) / 2 },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              fx={0}
              fy={0}
              r={FACE_RADIUS}
            >
              <Stop offset={0.3} stopColor={color} stopOpacity={0.32} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={FACE_RADIUS} fill={`url(#${gradientId})`} />
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <MedalIcon level={level} size={medalSize} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center' },
});
