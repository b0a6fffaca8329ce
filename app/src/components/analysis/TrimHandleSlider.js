import Slider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme.js';
import {
  formatDateTime,
  formatStopwatch,
  formatTime,
} from '../../utils/format.js';
import { AppText, IconButton, Row, Stack } from '../index.js';

const SHORT_STEP_S = 10;
const LONG_STEP_S = 60;
// On a recording that was left on, one point of the slider is several minutes.
const MAX_SHORT_STEP_TOTAL_S = 12 * 3600;

/** `edge` is 'start' or 'end', and `handle` comes from useTrimEditor. */
export const TrimHandleSlider = ({ edge, handle, timestamp, totalS }) => {
  const { t } = useTranslation('analysis');
  const { elapsedS, minS, maxS, moveTo } = handle;
  const isLongRecording = totalS > MAX_SHORT_STEP_TOTAL_S;
  const formatTimestamp = isLongRecording ? formatDateTime : formatTime;
  const stepS = isLongRecording ? LONG_STEP_S : SHORT_STEP_S;
  const isStart = edge === 'start';
  const removedS = isStart ? elapsedS : totalS - elapsedS;

  return (
    <Stack gap="xs">
      <Row justify="space-between" align="baseline" isWrapping>
        <AppText variant="row">
          {t(`trim.${edge}.time`, { time: formatTimestamp(timestamp) })}
        </AppText>
        {removedS > 0 && (
          <AppText variant="detail" tone="secondary">
            {t('trim.removed', { duration: formatStopwatch(removedS) })}
          </AppText>
        )}
      </Row>
      <Row>
        <IconButton
          size="small"
          icon={ChevronLeft}
          label={t(`trim.${edge}.earlier`, { seconds: stepS })}
          isDisabled={elapsedS <= minS}
          onPress={() => moveTo(elapsedS - stepS)}
        />
        <Slider
          aria-label={t(`trim.${edge}.label`)}
          aria-valuemin={0}
          aria-valuemax={totalS}
          aria-valuenow={elapsedS}
          value={elapsedS}
          maximumValue={totalS}
          lowerLimit={minS}
          // Slider requires upperLimit to exceed lowerLimit.
          upperLimit={Math.max(maxS, minS + 1)}
          onValueChange={moveTo}
          tapToSeek
          thumbTintColor={isStart ? colors.success : colors.danger}
          minimumTrackTintColor={isStart ? colors.secondary : colors.white}
          maximumTrackTintColor={isStart ? colors.white : colors.secondary}
          style={styles.slider}
        />
        <IconButton
          size="small"
          icon={ChevronRight}
          label={t(`trim.${edge}.later`, { seconds: stepS })}
          isDisabled={elapsedS >= maxS}
          onPress={() => moveTo(elapsedS + stepS)}
        />
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.target } });
