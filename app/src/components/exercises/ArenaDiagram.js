import { G, Path, Rect } from 'react-native-svg';
import { arenaColors, radii } from '../../constants/theme.js';
import { CANVAS_WIDTH, DiagramCanvas, DiagramLabel } from './DiagramCanvas.js';
import { ObstacleSymbol } from './ObstacleSymbol.js';

const MARGIN = 18;
const LETTER_OFFSET = 11;
const CORNER_LETTER_M = 6;

const listLetters = (length, width, cornerOffset) => {
  const xPositions = [cornerOffset, length / 2, length - cornerOffset];
  const listSide = (letters, y) =>
    letters.map((letter, index) => ({ letter, x: xPositions[index], y }));
  return [
    { letter: 'A', x: -LETTER_OFFSET, y: width / 2 },
    { letter: 'C', x: length + LETTER_OFFSET, y: width / 2 },
    ...listSide(['K', 'E', 'H'], -LETTER_OFFSET),
    ...listSide(['F', 'B', 'M'], width + LETTER_OFFSET),
  ];
};

export const ArenaDiagram = ({ plan, label }) => {
  const length = CANVAS_WIDTH - 2 * MARGIN;
  const scale = length / plan.lengthM;
  const width = plan.widthM * scale;

  return (
    <DiagramCanvas label={label} height={width + 2 * MARGIN}>
      <G transform={`translate(${MARGIN} ${MARGIN})`}>
        <Rect
          width={length}
          height={width}
          rx={radii.row}
          fill={arenaColors.sand}
          stroke={arenaColors.fence}
          strokeWidth={2}
        />
        {listLetters(length, width, CORNER_LETTER_M * scale).map(
          ({ letter, x, y }) => (
            <DiagramLabel key={letter} x={x} y={y}>
              {letter}
            </DiagramLabel>
          ),
        )}
        <Path
          d={plan.path}
          transform={`scale(${scale})`}
          fill="none"
          stroke={arenaColors.path}
          strokeWidth={1.5 / scale}
          strokeDasharray={[5 / scale, 4 / scale]}
        />
        {plan.obstacles.map(({ type, x, y, angle }, index) => (
          <ObstacleSymbol
            key={index}
            type={type}
            x={x * scale}
            y={y * scale}
            angle={angle}
            scale={scale}
            thickness={2.25}
          />
        ))}
      </G>
    </DiagramCanvas>
  );
};
