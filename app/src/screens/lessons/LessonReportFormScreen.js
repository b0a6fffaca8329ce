import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import {
  hasLessonStarted,
  lessonBookingType,
  lessonSlotType,
} from '@hoofspoor/shared/lessons.js';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  LoadingState,
  Screen,
  TextField,
} from '../../components/index.js';
import { HomeworkFields } from '../../components/lessons/HomeworkFields.js';
import { PreviousReportCard } from '../../components/lessons/PreviousReportCard.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useAccountStore } from '../../hooks/useAccount.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useLessonActions } from '../../hooks/useLessonActions.js';
import { useReport } from '../../hooks/useLessons.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { formatDateTime, joinDetails } from '../../utils/format.js';

const ReportForm = ({ booking, report, navigation }) => {
  const { t } = useTranslation('lessons');
  const store = useAccountStore();
  const { completeSlot } = useLessonActions();
  const confirmDelete = useConfirmedDelete(lessonReportType);

  const completeStartedSlot = async () => {
    const slot = await store.getRecord(lessonSlotType, booking.slotId);
    if (slot?.status === 'scheduled' && hasLessonStarted(slot, Date.now())) {
      await completeSlot(slot);
    }
  };

  const form = useRecordForm({
    recordType: lessonReportType,
    record: report,
    defaultValues: { bookingId: booking.id, summary: '', homework: [] },
    getLocalFields: () =>
      report ? {} : { isViewerCoach: true, doneTaskIds: [] },
    async onSaved() {
      await completeStartedSlot();
      navigation.goBack();
    },
  });

  const deleteReport = () =>
    confirmDelete(report, {
      title: t('report.deleteTitle'),
      message: t('report.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <FormScreen
      title={t('report.formTitle')}
      subtitle={joinDetails([
        booking.pupilName,
        formatDateTime(booking.startsAt),
      ])}
      form={form}
      submitLabel={t('report.save')}
      onDelete={report ? deleteReport : undefined}
    >
      <TextField
        name="summary"
        label={t('fields.summary')}
        hint={t(
          booking.riderId ? 'report.riderAudience' : 'report.guestAudience',
          { name: booking.pupilName },
        )}
        isMultiline
      />
      <HomeworkFields />
      <PreviousReportCard booking={booking} />
    </FormScreen>
  );
};

const ReportFormLoader = ({ booking, navigation }) => {
  const { report, isLoading } = useReport(booking.id);
  if (isLoading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <ReportForm booking={booking} report={report} navigation={navigation} />
  );
};

export const LessonReportFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={lessonBookingType} id={route.params.bookingId}>
    {booking => <ReportFormLoader booking={booking} navigation={navigation} />}
  </RecordLoader>
);
