import { KMH_PER_MS } from '@hoofspoor/shared/track/geometry.js';
import { calculateAverageSpeedKmh } from '@hoofspoor/shared/track/summary.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useRecording,
  useRecordingDurationS,
} from '../../hooks/useRecorder.js';
import { formatKilometres, formatStopwatch } from '../../utils/format.js';
import { Figure, Row } from '../index.js';

export const LiveFigures = () => {
  const { t } = useTranslation('rides');
  const { distanceM, speedMs } = useRecording();
  const durationS = useRecordingDurationS();

  return (
    <Row gap="md" align="flex-start" isWrapping testID="live-figures">
      <Figure
        label={t('figures.duration')}
        value={formatStopwatch(durationS)}
        style={styles.figure}
      />
      <Figure
        label={t('figures.distance')}
        value={formatKilometres(distanceM, 2)}
        unit={t('units.km')}
        style={styles.figure}
      />
      <Figure
        label={t('figures.speed')}
        value={(speedMs * KMH_PER_MS).toFixed(1)}
        unit={t('units.kmh')}
        style={styles.figure}
      />
      <Figure
        label={t('figures.averageSpeed')}
        value={calculateAverageSpeedKmh(distanceM, durationS).toFixed(1)}
        unit={t('units.kmh')}
        style={styles.figure}
      />
    </Row>
  );
};

// Two columns, which wrap when large text makes a figure wider.
const styles = StyleSheet.create({ figure: { minWidth: '47%' } });
