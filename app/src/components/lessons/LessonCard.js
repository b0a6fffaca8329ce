import { listOpenTasks } from '@hoofspoor/shared/lessonReports.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime, joinDetails } from '../../utils/format.js';
import { getLessonBadge } from '../../utils/lessonText.js';
import { AppText, Badge, Card, Row, RowText } from '../index.js';

const ReportPreview = ({ report }) => {
  const { t } = useTranslation('lessons');
  const taskCount = report.homework.length;
  const doneCount = taskCount - listOpenTasks(report).length;
  return (
    <>
      <AppText numberOfLines={2}>{report.summary}</AppText>
      {taskCount > 0 ? (
        <AppText
          variant="detail"
          tone={doneCount === taskCount ? 'success' : 'secondary'}
        >
          {t('homework.progress', { doneCount, taskCount })}
        </AppText>
      ) : null}
    </>
  );
};

export const LessonCard = ({ lesson }) => {
  const navigation = useNavigation();
  const badge = getLessonBadge(lesson);
  return (
    <Card
      gap="sm"
      onPress={() => navigation.navigate('Lesson', { bookingId: lesson.id })}
    >
      <Row align="flex-start">
        <RowText
          title={formatDateTime(lesson.startsAt)}
          subtitle={joinDetails([
            !lesson.isViewerCoach && lesson.coachName,
            lesson.horseName,
            lesson.venue,
          ])}
        />
        {badge ? <Badge {...badge} /> : null}
      </Row>
      {lesson.report ? <ReportPreview report={lesson.report} /> : null}
    </Card>
  );
};
