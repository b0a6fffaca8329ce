import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useLungeTimer } from '../../hooks/training/useLungeTimer.js';
import { formatStopwatch, joinDetails } from '../../utils/format.js';
import {
  Banner,
  Card,
  confirmAction,
  FigureRow,
  PillButton,
  ProgressBar,
  Row,
  Screen,
} from '../index.js';
import { CountdownDial } from './CountdownDial.js';

const TimerControls = ({ isPaused }) => {
  const { t } = useTranslation('lunge');
  const { pauseTimer, resumeTimer, stopTimer } = useLungeTimer();

  const confirmStop = async () => {
    const isConfirmed = await confirmAction({
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
      cancelLabel: t('stop.cancel'),
    });
    if (isConfirmed) {
      await stopTimer();
    }
  };

  return (
    <Row gap="md">
      <PillButton
        isFlexible
        size="large"
        variant="secondary"
        icon={Square}
        label={t('stop.action')}
        onPress={confirmStop}
      />
      <PillButton
        isFlexible
        size="large"
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        onPress={isPaused ? resumeTimer : pauseTimer}
      />
    </Row>
  );
};

export const LungeCountdown = ({
  session,
  progress,
  hasBackgroundError,
  hasSaveError,
}) => {
  const { t } = useTranslation('lunge');
  const { stopTimer } = useLungeTimer();
  const horse = useHorses().horsesById.get(session.horseId);
  const status = t(progress.isPaused ? 'timer.paused' : 'lunging');

  return (
    <Screen
      isDark
      hasCompactTitle
      title={joinDetails([status, horse?.name])}
      footer={<TimerControls isPaused={progress.isPaused} />}
      style={styles.content}
    >
      {hasSaveError ? (
        <Banner
          tone="danger"
          message={t('timer.saveError')}
          actionLabel={t('actions.retry')}
          onAction={stopTimer}
        />
      ) : null}
      {hasBackgroundError ? (
        <Banner tone="warning" message={t('timer.backgroundError')} />
      ) : null}
      <CountdownDial progress={progress} />
      <Card>
        <FigureRow
          columnCount={3}
          figures={[
            {
              label: t('interval'),
              value: `${progress.intervalIndex + 1}/${progress.intervalCount}`,
            },
            {
              label: t('timer.elapsed'),
              value: formatStopwatch(progress.elapsedS),
            },
            {
              label: t('timer.remaining'),
              value: formatStopwatch(progress.remainingS),
            },
          ]}
        />
        <ProgressBar
          progress={progress.elapsedS / session.totalS}
          label={t('timer.elapsed')}
          tone="success"
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingBottom: spacing.xs,
  },
});
