import {
  OXER_SPREAD_M,
  POLE_LENGTH_M,
} from '@hoofspoor/shared/exercises/arenaPlan.js';
import { G, Line, Rect } from 'react-native-svg';
import { arenaColors, colors } from '../../constants/theme.js';

const STRIPE_COUNT = 7;
const CROSS_ANGLE = 9;

const Rail = ({ length, thickness, color, hasSupports, transform }) => {
  const lineProps = { x1: 0, x2: 0, y1: -length / 2, y2: length / 2 };
  const stripeLength = length / STRIPE_COUNT;
  return (
    <G transform={transform}>
      <Line
        {...lineProps}
        stroke={color}
        strokeWidth={thickness}
        strokeLinecap="round"
      />
      <Line
        {...lineProps}
        y1={lineProps.y1 + stripeLength}
        stroke={colors.white}
        strokeWidth={thickness / 2}
        strokeDasharray={[stripeLength, stripeLength]}
      />
      {hasSupports &&
        [lineProps.y1, lineProps.y2].map(y => (
          <Rect
            key={y}
            x={-thickness}
            y={y - thickness}
            width={2 * thickness}
            height={2 * thickness}
            rx={thickness / 2}
            fill={color}
          />
        ))}
    </G>
  );
};

const listRailTransforms = (type, scale) => {
  switch (type) {
    case 'cross':
      return [-CROSS_ANGLE, CROSS_ANGLE].map(angle => `rotate(${angle})`);
    case 'oxer':
      return [-1, 1].map(
        side => `translate(${(side * OXER_SPREAD_M * scale) / 2} 0)`,
      );
    default:
      return ['rotate(0)'];
  }
};

/** A pole or fence from above. `scale` is drawing units per metre. */
export const ObstacleSymbol = ({
  type,
  x,
  y,
  angle = 0,
  scale,
  length = POLE_LENGTH_M * scale,
  thickness,
}) => (
  <G transform={`translate(${x} ${y}) rotate(${angle})`}>
    {listRailTransforms(type, scale).map(transform => (
      <Rail
        key={transform}
        transform={transform}
        length={length}
        thickness={thickness}
        color={
          type === 'pole' || type === 'raisedPole'
            ? arenaColors.pole
            : arenaColors.jump
        }
        hasSupports={type !== 'pole'}
      />
    ))}
  </G>
);
