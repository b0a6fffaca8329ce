import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { reinColors, spacing, toneColors } from '../../constants/theme.js';
import { formatStopwatch } from '../../utils/format.js';
import { AppText, ScoreRing } from '../index.js';

const MAX_HEIGHT_FRACTION = 0.44;
// On the left rein the horse circles anticlockwise.
const REIN_ICONS = { left: RotateCcw, right: RotateCw };

export const CountdownDial = ({ progress }) => {
  const { t } = useTranslation('lunge');
  const { width, height } = useWindowDimensions();
  const { rein, isPaused, intervalRemainingS, intervalDurationS } = progress;
  const ReinIcon = REIN_ICONS[rein];
  const reinName = t(`reins.${rein}`);
  const time = formatStopwatch(intervalRemainingS);

  return (
    <ScoreRing
      progress={intervalRemainingS / intervalDurationS}
      label={`${reinName}, ${time}`}
      color={isPaused ? toneColors.neutral : reinColors[rein]}
      size={Math.min(width - 2 * spacing.xl, height * MAX_HEIGHT_FRACTION)}
      testID="lunge-dial"
    >
      <ReinIcon size={36} strokeWidth={2.5} color={reinColors[rein]} />
      <AppText variant="display" maxFontSizeMultiplier={1.1}>
        {time}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={1.1}>
        {reinName}
      </AppText>
    </ScoreRing>
  );
};
