import {
  getSpreadM,
  listSequenceOffsets,
} from '@hoofspoor/shared/exercises/arenaPlan.js';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { arenaColors, colors, radii } from '../../constants/theme.js';
import { CANVAS_WIDTH, DiagramCanvas, DiagramLabel } from './DiagramCanvas.js';
import { ObstacleSymbol } from './ObstacleSymbol.js';

const HEIGHT = 124;
const MARGIN = 36;
const PATH_Y = 46;
const RAIL_LENGTH = 56;
const DIMENSION_Y = 92;
const LABEL_Y = 108;
const ARROW_PATH = `M10 ${PATH_Y}H${CANVAS_WIDTH - 10}m-7 -5l7 5l-7 5`;
// Long gaps are drawn shorter, so that the label of the shortest gap fits.
const MAX_GAP_RATIO = 2.5;
const MAX_GAP_COUNT_WITH_UNIT = 4;

/** A close-up of a sequence, with the distance between each pair of obstacles. */
export const SpacingDiagram = ({ layout: { sequence, gapsM } }) => {
  const { t } = useTranslation('exercises');
  const maxGapM = Math.min(...gapsM) * MAX_GAP_RATIO;
  const offsets = listSequenceOffsets({
    sequence,
    gapsM: gapsM.map(gapM => Math.min(gapM, maxGapM)),
  });
  const scale =
    (CANVAS_WIDTH - 2 * MARGIN) /
    (offsets.at(-1) + getSpreadM(sequence.at(-1)) / 2);
  const getCenterX = index => MARGIN + offsets[index] * scale;
  const getHalfSpread = index => (getSpreadM(sequence[index]) * scale) / 2;
  const formatGap = gapM => `${gapM} ${t('units.m')}`;

  return (
    <DiagramCanvas
      label={t('diagram.spacing', {
        distances: gapsM.map(formatGap).join(', '),
      })}
      height={HEIGHT}
    >
      <Rect
        width={CANVAS_WIDTH}
        height={HEIGHT}
        rx={radii.tile}
        fill={arenaColors.sand}
      />
      <Path
        d={ARROW_PATH}
        fill="none"
        stroke={arenaColors.path}
        strokeWidth={1.5}
      />
      {sequence.map((type, index) => (
        <ObstacleSymbol
          key={index}
          type={type}
          x={getCenterX(index)}
          y={PATH_Y}
          scale={scale}
          length={RAIL_LENGTH}
          thickness={4.5}
        />
      ))}
      {gapsM.map((gapM, index) => {
        const startX = getCenterX(index) + getHalfSpread(index);
        const endX = getCenterX(index + 1) - getHalfSpread(index + 1);
        return (
          <G key={index}>
            <Path
              d={`M${startX} ${DIMENSION_Y - 4}v8m0 -4H${endX}m0 -4v8`}
              fill="none"
              stroke={colors.secondary}
            />
            <DiagramLabel
              x={(startX + endX) / 2}
              y={LABEL_Y}
              color={colors.ink}
            >
              {gapsM.length > MAX_GAP_COUNT_WITH_UNIT
                ? String(gapM)
                : formatGap(gapM)}
            </DiagramLabel>
          </G>
        );
      })}
    </DiagramCanvas>
  );
};
