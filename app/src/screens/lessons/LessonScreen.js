import {
  hasLessonStarted,
  lessonBookingType,
} from '@hoofspoor/shared/lessons.js';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton, Screen } from '../../components/index.js';
import { BookingStatusBanner } from '../../components/lessons/BookingStatusBanner.js';
import { CancelBookingButton } from '../../components/lessons/CancelBookingButton.js';
import { LessonDetailRows } from '../../components/lessons/LessonDetailRows.js';
import { ReportSection } from '../../components/lessons/ReportSection.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useReport } from '../../hooks/lessons/useLessons.js';
import { useOpenReportForm } from '../../hooks/lessons/useOpenReportForm.js';
import { useRefusedWrites } from '../../hooks/sync/useSyncStatus.js';
import { useCurrentMinute } from '../../hooks/useToday.js';
import { translateError } from '../../i18n/i18n.js';
import { formatShortDate, joinDetails } from '../../utils/format.js';
import {
  formatLessonTimes,
  formatLessonTitle,
} from '../../utils/lessonText.js';

const Lesson = ({ booking }) => {
  const { t } = useTranslation('lessons');
  const { report, isLoading } = useReport(booking.id);
  const openReportForm = useOpenReportForm();
  const hasStarted = hasLessonStarted(booking, useCurrentMinute());
  const { isViewerCoach, status } = booking;
  const canCancel = status === 'booked' && (isViewerCoach || !hasStarted);
  const canWriteReport =
    isViewerCoach && !isLoading && (status !== 'cancelled' || report !== null);

  return (
    <Screen
      title={formatLessonTitle(booking)}
      subtitle={joinDetails([
        formatShortDate(booking.startsAt),
        formatLessonTimes(booking),
      ])}
      footer={
        canWriteReport ? (
          <PillButton
            label={t(report ? 'report.edit' : 'report.write')}
            onPress={() => openReportForm(booking.id)}
          />
        ) : null
      }
    >
      <BookingStatusBanner booking={booking} />
      {report ? <ReportSection report={report} /> : null}
      <LessonDetailRows booking={booking} />
      {canCancel ? (
        <CancelBookingButton booking={booking} hasStarted={hasStarted} />
      ) : null}
    </Screen>
  );
};

const RefusedBooking = ({ write, navigation }) => {
  const { t } = useTranslation('lessons');
  const { discardWrite } = useRefusedWrites();

  const dismissRefusal = async () => {
    navigation.replace(write.patch.isViewerCoach ? 'CoachDiary' : 'BookLesson');
    await discardWrite(write);
  };

  return (
    <Screen>
      <EmptyState
        icon={CalendarX}
        title={t('booking.refused')}
        message={translateError(write.refusal)}
        actionLabel={t('booking.chooseAnother')}
        onAction={dismissRefusal}
      />
    </Screen>
  );
};

export const LessonScreen = ({ navigation, route }) => {
  const { bookingId } = route.params;
  const refusedCreation = useRefusedWrites().writes.find(
    write => write.id === bookingId && write.effect === 'create',
  );

  if (refusedCreation) {
    return <RefusedBooking write={refusedCreation} navigation={navigation} />;
  }
  return (
    <RecordLoader recordType={lessonBookingType} id={bookingId}>
      {booking => <Lesson booking={booking} />}
    </RecordLoader>
  );
};
