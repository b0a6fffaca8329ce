import { yardEventType } from '@hoofspoor/shared/yardEvents.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';
import { AgendaRow, Section } from '../index.js';

export const UpcomingEventsSection = ({ stableId }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const { records: events } = useRecords(yardEventType, {
    index: 'byStable',
    prefix: [stableId],
    from: useSastToday(),
  });
  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t('event.upcoming')}>
      {events.map(event => (
        <AgendaRow
          key={event.id}
          kind="note"
          title={event.title}
          subtitle={joinDetails([formatRelativeDay(event.date), event.time])}
          onPress={() =>
            navigation.navigate('YardEvent', { eventId: event.id })
          }
        />
      ))}
    </Section>
  );
};
