import { View } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';
import { colors, fonts, typography } from '../../constants/theme.js';

export const CANVAS_WIDTH = 320;

/** Scales a drawing of CANVAS_WIDTH by `height` units to the available width. */
export const DiagramCanvas = ({ label, height, children }) => (
  <View
    accessible
    role="img"
    aria-label={label}
    style={{ aspectRatio: CANVAS_WIDTH / height }}
  >
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
      {children}
    </Svg>
  </View>
);

export const DiagramLabel = ({ x, y, color = colors.secondary, children }) => {
  const { fontSize } = typography.caption;
  return (
    <SvgText
      x={x}
      y={y + fontSize / 3}
      fill={color}
      fontFamily={fonts.bold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {children}
    </SvgText>
  );
};
