import { MEDAL_LEVELS } from '@hoofspoor/shared/medals.js';
import { scaleLinear } from 'd3-scale';
import { StyleSheet } from 'react-native';
import { medalColors } from '../../constants/theme.js';
import { formatChallengeTitle } from '../../utils/challengeText.js';
import { formatDecimal } from '../../utils/format.js';
import { ProgressBar } from '../index.js';

// Evenly spaced, so that the labels of close thresholds cannot overlap.
const LABELLED_POSITIONS = [0.25, 0.5, 0.75, 1];
const COLUMN_CENTERS = [0.125, 0.375, 0.625, 0.875];

/** Without labels, the marks line up with the centres of four equal columns. */
export const ThresholdBar = ({ challenge, total, hasLabels = true }) => {
  const markPositions = hasLabels ? LABELLED_POSITIONS : COLUMN_CENTERS;
  const thresholds = MEDAL_LEVELS.map(level => challenge.thresholds[level]);
  const getPosition = scaleLinear([0, ...thresholds], [0, ...markPositions]);
  return (
    <ProgressBar
      label={formatChallengeTitle(challenge)}
      progress={getPosition(total)}
      style={!hasLabels && styles.fullWidth}
      marks={MEDAL_LEVELS.map((level, index) => ({
        progress: markPositions[index],
        label: hasLabels ? formatDecimal(thresholds[index]) : undefined,
        color: medalColors[level].base,
      }))}
    />
  );
};

const styles = StyleSheet.create({ fullWidth: { marginRight: 0 } });
