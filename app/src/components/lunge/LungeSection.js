import { hasHorsePermission } from '@hoofspoor/shared/horses.js';
import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { buildHorseQuery } from '../../utils/horseQuery.js';
import { ListGroup, ListRow, Section } from '../index.js';
import { LungeLogRow } from './LungeLogRow.js';

const RECENT_LOG_COUNT = 2;

export const LungeSection = ({ horse }) => {
  const { t } = useTranslation('lunge');
  const navigation = useNavigation();
  const { records: logs } = useRecords(lungeLogType, {
    ...buildHorseQuery(horse.id),
    isDescending: true,
    limit: RECENT_LOG_COUNT,
  });
  const canLunge = hasHorsePermission(horse, 'addRide');
  const params = { horseId: horse.id };

  if (logs.length === 0 && !canLunge) {
    return null;
  }
  return (
    <Section
      title={t('lunging')}
      actionLabel={logs.length > 0 ? t('logs.seeAll') : undefined}
      onAction={() => navigation.navigate('LungeLogs', params)}
    >
      <ListGroup>
        {logs.map(log => (
          <LungeLogRow key={log.id} log={log} />
        ))}
        {canLunge ? (
          <ListRow
            icon={Timer}
            title={t('title')}
            onPress={() => navigation.navigate('LungeTimer', params)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );
};
