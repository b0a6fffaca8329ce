import { Path, Svg } from 'react-native-svg';
import { colors, sizes } from '../../constants/theme.js';

const HEAD_PATH =
  'M10.5 21.5c0-3 1.6-5.2 2-8.5-1 .8-2.2 1.2-3.6 1.2L6.7 16a1.9 1.9 0 0 1-2.5-.1l-.8-.8a1.9 1.9 0 0 1-.2-2.4L8 6.2 8.3 2.3l3.2 2.6C17.5 5.2 21 10.5 21 18v3.5z';
const EYE_PATH = 'M9.7 9.4h.01';

/** Takes the props of a lucide icon. */
export const HorseIcon = ({
  size = sizes.icon,
  color = colors.ink,
  strokeWidth = 2,
}) => (
  <Svg
    width={size}
    height={size}
    viewBox="0 0 24 24"
    fill="none"
    stroke={color}
    strokeWidth={strokeWidth}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    <Path d={HEAD_PATH} />
    <Path d={EYE_PATH} />
  </Svg>
);
