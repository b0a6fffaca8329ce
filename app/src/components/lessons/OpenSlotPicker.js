import { toLocalDate } from '@hoofspoor/shared/dates.js';
import { useNavigation } from '@react-navigation/native';
import { groups } from 'd3-array';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useBookableSlots } from '../../hooks/lessons/useLessons.js';
import { formatWeekday, joinDetails } from '../../utils/format.js';
import { formatLessonTimes, formatVacancies } from '../../utils/lessonText.js';
import { AgendaDay, AgendaRow, EmptyState } from '../index.js';
import { BookSlotSheet } from './BookSlotSheet.js';

export const OpenSlotPicker = ({ coach }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const [selectedSlot, setSelectedSlot] = useState(null);
  const { horses } = useHorses();
  const slots = useBookableSlots(coach);

  const openBooking = booking => {
    setSelectedSlot(null);
    navigation.replace('Lesson', { bookingId: booking.id });
  };

  return (
    <>
      {groups(slots, slot => toLocalDate(slot.startsAt)).map(
        ([date, daySlots]) => (
          <AgendaDay key={date} date={date} hasMonth>
            {daySlots.map(slot => (
              <AgendaRow
                key={slot.id}
                kind="lesson"
                title={`${formatWeekday(date)} ${formatLessonTimes(slot)}`}
                subtitle={joinDetails([
                  slot.venue,
                  formatVacancies(slot.capacity, slot.bookedCount),
                ])}
                onPress={() => setSelectedSlot(slot)}
              />
            ))}
          </AgendaDay>
        ),
      )}
      {slots.length === 0 ? (
        <EmptyState
          icon={CalendarX}
          title={t('booking.noSlots.title')}
          message={t('booking.noSlots.message', { name: coach.displayName })}
        />
      ) : null}
      {selectedSlot ? (
        <BookSlotSheet
          slot={selectedSlot}
          coach={coach}
          horses={horses}
          onBooked={openBooking}
          onClose={() => setSelectedSlot(null)}
        />
      ) : null}
    </>
  );
};
