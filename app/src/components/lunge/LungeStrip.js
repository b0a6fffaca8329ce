import { useTranslation } from 'react-i18next';
import { useLungeState } from '../../hooks/training/useLungeTimer.js';
import { formatStopwatch } from '../../utils/format.js';
import { TabBarStrip } from '../extensions/TabBarStrip.js';

export const LungeStrip = () => {
  const { t } = useTranslation('lunge');
  const { progress, savedLogId } = useLungeState();

  if (savedLogId) {
    return (
      <TabBarStrip screen="LungeTimer" isActive title={t('timer.saved')} />
    );
  }
  if (!progress) {
    return null;
  }
  return (
    <TabBarStrip
      screen="LungeTimer"
      isActive={!progress.isPaused}
      title={t(progress.isPaused ? 'timer.pausedStrip' : 'lunging')}
      value={`${t(`reins.${progress.rein}`)} · ${formatStopwatch(progress.intervalRemainingS)}`}
    />
  );
};
