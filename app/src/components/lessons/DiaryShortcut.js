import { getEndInstant } from '@hoofspoor/shared/lessons.js';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import {
  useDiarySlots,
  useUnreportedLessons,
} from '../../hooks/lessons/useLessons.js';
import { useCurrentMinute, useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../utils/format.js';
import { ListRow } from '../index.js';

const DiarySummaryRow = () => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const { slots } = useDiarySlots(useToday(), 1);
  const dueReportCount = useUnreportedLessons().lessons.length;
  const remainingLessonCount = slots.filter(
    slot => slot.bookings.length > 0 && Date.parse(getEndInstant(slot)) > now,
  ).length;

  return (
    <ListRow
      isCard
      icon={CalendarClock}
      title={t('diary.title')}
      subtitle={joinDetails([
        t('diary.remainingToday', { count: remainingLessonCount }),
        dueReportCount > 0 && t('diary.dueReports', { count: dueReportCount }),
      ])}
      onPress={() => navigation.navigate('CoachDiary')}
    />
  );
};

export const DiaryShortcut = () =>
  useFeatureGate('coaching').isUnlocked ? <DiarySummaryRow /> : null;
