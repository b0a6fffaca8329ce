import { HOOFPRINT_PATHS } from '@hoofspoor/shared/brand.js';
import { Path, Svg } from 'react-native-svg';
import { colors } from '../../constants/theme.js';

export const HoofprintMark = ({ size = 48, color = colors.accent }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    {HOOFPRINT_PATHS.map(path => (
      <Path key={path} d={path} fill={color} />
    ))}
  </Svg>
);
