import { useTranslation } from 'react-i18next';
import { useLessonsWithHomework } from '../../hooks/lessons/useLessons.js';
import { formatShortDate, joinDetails } from '../../utils/format.js';
import { Section } from '../index.js';
import { HomeworkList } from './HomeworkList.js';

export const OpenHomeworkSection = () => {
  const { t } = useTranslation('lessons');
  const lessons = useLessonsWithHomework();

  if (lessons.length === 0) {
    return null;
  }
  return (
    <Section title={t('homework.title')}>
      {lessons.map(lesson => (
        <HomeworkList
          key={lesson.id}
          title={joinDetails([
            lesson.coachName,
            formatShortDate(lesson.startsAt),
          ])}
          report={lesson.report}
        />
      ))}
    </Section>
  );
};
