import { useNavigation } from '@react-navigation/native';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../utils/format.js';
import { formatOutingType } from '../../utils/outingText.js';
import { AgendaDay, AgendaRow } from '../index.js';
import { getReadinessBadge } from './readinessAppearance.js';

export const OutingRow = ({ outing }) => {
  const navigation = useNavigation();
  const today = useToday();
  const horse = useHorses().horsesById.get(outing.horseId);
  return (
    <AgendaDay date={outing.date} hasMonth>
      <AgendaRow
        kind="outing"
        title={formatOutingType(outing)}
        subtitle={joinDetails([horse?.name, outing.venue])}
        badge={getReadinessBadge(outing.score)}
        isToday={outing.date === today}
        isDone={outing.date < today}
        onPress={() => navigation.navigate('Outing', { outingId: outing.id })}
      />
    </AgendaDay>
  );
};
