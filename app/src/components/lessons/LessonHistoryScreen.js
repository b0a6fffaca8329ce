import { useTranslation } from 'react-i18next';
import {
  useLessonHistory,
  useLessons,
} from '../../hooks/lessons/useLessons.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useCurrentMinute } from '../../hooks/useToday.js';
import { ListScreen, Section } from '../index.js';
import { LessonCard } from './LessonCard.js';
import { UpcomingLessonsSection } from './UpcomingLessonsSection.js';

/** A ListScreen of the bookings that match `query`: upcoming, then past. */
export const LessonHistoryScreen = ({
  query,
  header,
  emptyState,
  ...screenProps
}) => {
  const { t } = useTranslation('lessons');
  const refresh = useRefresh();
  const now = new Date(useCurrentMinute()).toISOString();
  const upcoming = useLessons({ ...query, from: now });
  const past = useLessonHistory({ ...query, before: now });

  return (
    <ListScreen
      onRefresh={refresh}
      header={
        <>
          {header}
          <UpcomingLessonsSection lessons={upcoming.lessons} />
          {past.lessons.length > 0 ? <Section title={t('past')} /> : null}
        </>
      }
      data={past.lessons}
      renderItem={({ item }) => <LessonCard lesson={item} />}
      isLoading={upcoming.isLoading || past.isLoading}
      onEndReached={past.loadMore}
      emptyState={upcoming.lessons.length === 0 ? emptyState : null}
      {...screenProps}
    />
  );
};
