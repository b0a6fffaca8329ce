import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { formatRelativeDay, formatStopwatch } from '../../utils/format.js';
import { formatLungeInterval } from '../../utils/lungeText.js';
import { AppText, Card, DetailRow, Figure, TextCard } from '../index.js';

export const LungeLogCard = ({ log }) => {
  const { t } = useTranslation('lunge');
  const horse = useHorses().horsesById.get(log.horseId);
  return (
    <>
      <Card isDark isHero gap="xs" testID="lunge-log">
        <Figure
          isCentered
          size="large"
          label={t('log.duration')}
          value={formatStopwatch(log.durationS)}
        />
        {log.intervalS ? (
          <AppText tone="secondary" isCentered>
            {formatLungeInterval(log)}
          </AppText>
        ) : null}
      </Card>
      <Card>
        <DetailRow label={t('labels.horse')} value={horse?.name} />
        <DetailRow
          label={t('labels.date')}
          value={formatRelativeDay(log.date)}
        />
        <DetailRow label={t('log.author')} value={log.authorName} />
      </Card>
      <TextCard title={t('labels.notes')} text={log.notes} />
    </>
  );
};
