import { getWeekStart, toLocalDate } from '@hoofspoor/shared/dates.js';
import { useNavigation } from '@react-navigation/native';
import { rollups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { kindColors, toneColors } from '../../constants/theme.js';
import { useDiarySlots } from '../../hooks/lessons/useLessons.js';
import { useSelectedDate } from '../../hooks/useSelectedDate.js';
import { joinDetails } from '../../utils/format.js';
import {
  formatLessonTimes,
  formatPupilNames,
  formatVacancies,
  getLessonBadge,
} from '../../utils/lessonText.js';
import { AgendaDay, AgendaRow, EmptyState } from '../index.js';
import { DayPicker } from '../stable/DayPicker.js';

const getSlotColor = slot =>
  slot.bookings.length > 0 ? kindColors.lesson : toneColors.neutral;

const getSlotDate = slot => toLocalDate(slot.startsAt);

const DiarySlotRow = ({ slot }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const { bookings, capacity } = slot;
  return (
    <AgendaRow
      color={getSlotColor(slot)}
      title={formatPupilNames(bookings) || t('slot.open')}
      subtitle={joinDetails([
        formatLessonTimes(slot),
        slot.venue,
        capacity > 1 && formatVacancies(capacity, bookings.length),
      ])}
      badge={bookings.map(getLessonBadge).find(Boolean)}
      isDone={slot.status === 'completed'}
      onPress={() => navigation.navigate('LessonSlot', { slotId: slot.id })}
    />
  );
};

export const DiaryTab = () => {
  const { t } = useTranslation('lessons');
  const [date, setDate] = useSelectedDate();
  const { slots, isLoading } = useDiarySlots(getWeekStart(date), 7);
  const selectedSlots = slots.filter(slot => getSlotDate(slot) === date);
  const dotsByDate = Object.fromEntries(
    rollups(slots, daySlots => daySlots.map(getSlotColor), getSlotDate),
  );

  return (
    <>
      <DayPicker date={date} onChange={setDate} dotsByDate={dotsByDate} />
      {selectedSlots.length > 0 ? (
        <AgendaDay date={date}>
          {selectedSlots.map(slot => (
            <DiarySlotRow key={slot.id} slot={slot} />
          ))}
        </AgendaDay>
      ) : null}
      {selectedSlots.length === 0 && !isLoading ? (
        <EmptyState
          isCompact
          title={t('diary.empty.title')}
          message={t('diary.empty.message')}
        />
      ) : null}
    </>
  );
};
