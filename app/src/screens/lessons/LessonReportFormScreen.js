import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import { lessonBookingType } from '@hoofspoor/shared/lessons.js';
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
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useReport } from '../../hooks/lessons/useLessons.js';
import { useReportForm } from '../../hooks/lessons/useReportForm.js';
import { formatDateTime, joinDetails } from '../../utils/format.js';

const ReportForm = ({ booking, report, navigation }) => {
  const { t } = useTranslation('lessons');
  const confirmDelete = useConfirmedDelete(lessonReportType);

  const form = useReportForm({
    booking,
    report,
    onSaved: () => navigation.goBack(),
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
