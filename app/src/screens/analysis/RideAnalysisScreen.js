import { analyzeTrack } from '@hoofspoor/shared/analysis/analyzeTrack.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisPanel } from '../../components/analysis/AnalysisPanel.js';
import { LockedAnalysisPreview } from '../../components/analysis/LockedAnalysisPreview.js';
import {
  NoRouteState,
  TrackLoader,
} from '../../components/analysis/TrackLoader.js';
import { Screen } from '../../components/index.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';

const RideAnalysis = ({ track }) => {
  const { t } = useTranslation('analysis');
  const { isUnlocked } = useFeatureGate('rideAnalysis');
  const analysis = useMemo(() => analyzeTrack(track), [track]);
  const Content = isUnlocked ? AnalysisPanel : LockedAnalysisPreview;

  return (
    <Screen
      isDark
      hasCompactTitle
      title={t('title')}
      isScrollable={!isUnlocked}
    >
      {analysis ? <Content analysis={analysis} /> : <NoRouteState />}
    </Screen>
  );
};

export const RideAnalysisScreen = ({ route }) => {
  const { t } = useTranslation('analysis');
  return (
    <TrackLoader rideId={route.params.rideId} title={t('title')}>
      {({ track }) => <RideAnalysis track={track} />}
    </TrackLoader>
  );
};
