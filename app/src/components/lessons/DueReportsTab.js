import { REPORT_DUE_DAY_COUNT } from '@hoofspoor/shared/lessons.js';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { useUnreportedLessons } from '../../hooks/lessons/useLessons.js';
import { useOpenReportForm } from '../../hooks/lessons/useOpenReportForm.js';
import { formatDateTime, joinDetails } from '../../utils/format.js';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingState,
} from '../index.js';

export const DueReportsTab = () => {
  const { t } = useTranslation('lessons');
  const openReportForm = useOpenReportForm();
  const { lessons, isLoading } = useUnreportedLessons();

  if (isLoading) {
    return <LoadingState />;
  }
  if (lessons.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={ClipboardCheck}
        title={t('diary.noDueReports.title')}
        message={t('diary.noDueReports.message', {
          dayCount: REPORT_DUE_DAY_COUNT,
        })}
      />
    );
  }
  return (
    <ListGroup title={t('diary.dueReports', { count: lessons.length })}>
      {lessons.map(lesson => (
        <ListRow
          key={lesson.id}
          leading={<Avatar name={lesson.pupilName} size={40} />}
          title={lesson.pupilName}
          subtitle={joinDetails([
            formatDateTime(lesson.startsAt),
            lesson.horseName,
          ])}
          onPress={() => openReportForm(lesson.id)}
        />
      ))}
    </ListGroup>
  );
};
