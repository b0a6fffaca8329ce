import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Stack } from '../index.js';
import { LessonCard } from './LessonCard.js';

const PREVIEW_COUNT = 2;

/** Previews the next lessons; cancelled ones never displace those still booked. */
export const UpcomingLessonsSection = ({ lessons }) => {
  const { t } = useTranslation('lessons');
  const [isExpanded, setIsExpanded] = useState(false);
  const bookedLessons = lessons.filter(lesson => lesson.status !== 'cancelled');
  const previewLessons = (
    bookedLessons.length > 0 ? bookedLessons : lessons
  ).slice(0, PREVIEW_COUNT);
  const visibleLessons = isExpanded ? lessons : previewLessons;

  if (lessons.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('upcoming')}
      actionLabel={
        visibleLessons.length < lessons.length ? t('actions.seeAll') : undefined
      }
      onAction={() => setIsExpanded(true)}
    >
      <Stack gap="sm">
        {visibleLessons.map(lesson => (
          <LessonCard key={lesson.id} lesson={lesson} />
        ))}
      </Stack>
    </Section>
  );
};
