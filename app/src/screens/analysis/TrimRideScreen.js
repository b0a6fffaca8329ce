import { buildChartSeries } from '@hoofspoor/shared/analysis/chartSeries.js';
import { getTrackRoute } from '@hoofspoor/shared/track/route.js';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSpeedChart } from '../../components/analysis/chartDefinitions.js';
import { TrackLoader } from '../../components/analysis/TrackLoader.js';
import { TrimHandleSlider } from '../../components/analysis/TrimHandleSlider.js';
import { TrimPreviewCard } from '../../components/analysis/TrimPreviewCard.js';
import {
  AppText,
  Card,
  IconButton,
  LineChart,
  PillButton,
  Screen,
} from '../../components/index.js';
import { useTrimEditor } from '../../hooks/rides/useTrimEditor.js';
import { formatStopwatch } from '../../utils/format.js';

const CHART_HEIGHT = 64;

/** Shows the speed of the kept part, where a drive stands out. */
const KeptSpeedCard = ({ profile, startS, endS }) => {
  const { t } = useTranslation('analysis');
  const chart = useMemo(
    () => buildSpeedChart(buildChartSeries(profile, [])),
    [profile],
  );
  const points = useMemo(
    () =>
      chart.points.map(({ x, y }) => ({
        x,
        y: Math.round(x) >= startS && Math.round(x) <= endS ? y : null,
      })),
    [chart, startS, endS],
  );
  return (
    <Card>
      <LineChart
        {...chart}
        points={points}
        title={t('charts.speed')}
        height={CHART_HEIGHT}
        formatX={formatStopwatch}
      />
    </Card>
  );
};

const TrimEditor = ({ ride, originalTrack, onSaved }) => {
  const { t } = useTranslation('analysis');
  const editor = useTrimEditor(ride, originalTrack);
  const { startHandle, endHandle, trim, totalS } = editor;
  const hasRoute = getTrackRoute(originalTrack).length > 0;

  const saveTrim = async () => {
    await editor.saveTrim();
    onSaved();
  };

  return (
    <Screen
      isDark
      hasCompactTitle
      title={t('trim.title')}
      actions={
        <IconButton
          icon={Undo2}
          label={t('trim.restore')}
          isDisabled={editor.isWholeRide}
          onPress={editor.selectWholeRide}
        />
      }
      footer={
        <PillButton
          label={t('actions.save')}
          isDisabled={!editor.hasChanges}
          onPress={saveTrim}
        />
      }
    >
      {hasRoute && (
        <TrimPreviewCard
          originalTrack={originalTrack}
          firstSample={editor.firstSample}
          lastSample={editor.lastSample}
          durationS={endHandle.elapsedS - startHandle.elapsedS}
        />
      )}
      <Card>
        <TrimHandleSlider
          edge="start"
          handle={startHandle}
          timestamp={trim.startT}
          totalS={totalS}
        />
        <TrimHandleSlider
          edge="end"
          handle={endHandle}
          timestamp={trim.endT}
          totalS={totalS}
        />
        <AppText variant="caption" tone="secondary">
          {t('trim.hint')}
        </AppText>
      </Card>
      {hasRoute && (
        <KeptSpeedCard
          profile={editor.profile}
          startS={startHandle.elapsedS}
          endS={endHandle.elapsedS}
        />
      )}
    </Screen>
  );
};

export const TrimRideScreen = ({ navigation, route }) => {
  const { t } = useTranslation('analysis');
  return (
    <TrackLoader
      rideId={route.params.rideId}
      title={t('trim.title')}
      isRouteOptional
    >
      {({ ride, originalTrack }) => (
        <TrimEditor
          ride={ride}
          originalTrack={originalTrack}
          onSaved={() => navigation.goBack()}
        />
      )}
    </TrackLoader>
  );
};
