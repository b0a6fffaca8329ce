import { useTranslation } from 'react-i18next';
import { useLessons } from '../../hooks/lessons/useLessons.js';
import { formatShortDate } from '../../utils/format.js';
import { AppText, Badge, Card, Row, RowText, Section } from '../index.js';

const SEARCHED_LESSON_COUNT = 10;

/** Shows the coach the pupil's last report before `booking`, with the state of its tasks. */
export const PreviousReportCard = ({ booking }) => {
  const { t } = useTranslation('lessons');
  const { lessons } = useLessons({
    index: 'byPupil',
    prefix: [booking.pupilId],
    before: booking.startsAt,
    isDescending: true,
    limit: SEARCHED_LESSON_COUNT,
  });
  const previousLesson = lessons.find(lesson => lesson.report);

  if (!previousLesson) {
    return null;
  }
  const { summary, homework, doneTaskIds } = previousLesson.report;
  return (
    <Section
      title={t('report.previous', {
        date: formatShortDate(previousLesson.startsAt),
      })}
    >
      <Card>
        <AppText selectable>{summary}</AppText>
        {homework.map(task => (
          <Row key={task.id}>
            <RowText title={task.text} variant="detail" />
            {doneTaskIds.includes(task.id) ? (
              <Badge label={t('actions.done')} tone="success" />
            ) : (
              <Badge label={t('homework.notDone')} tone="neutral" />
            )}
          </Row>
        ))}
      </Card>
    </Section>
  );
};
