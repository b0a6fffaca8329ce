import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  FilterChips,
  LoadingState,
  Screen,
} from '../../components/index.js';
import { OpenSlotPicker } from '../../components/lessons/OpenSlotPicker.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useCoaches } from '../../hooks/lessons/useLessons.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const CoachSlots = ({ navigation }) => {
  const { t } = useTranslation('lessons');
  const { coaches, error, isLoading, refetch } = useCoaches();
  const [coachId, setCoachId] = useState(null);
  const coach = coaches.find(({ id }) => id === coachId) ?? coaches[0];

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (isLoading) {
    return <LoadingState />;
  }
  if (!coach) {
    return (
      <EmptyState
        icon={Users}
        title={t('booking.noCoach.title')}
        message={t('booking.noCoach.message')}
        actionLabel={t('openGroups')}
        onAction={() => navigation.navigate('GroupsTab')}
      />
    );
  }
  return (
    <>
      <FilterChips
        label={t('fields.coach')}
        options={coaches.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        value={coach.id}
        onChange={setCoachId}
      />
      <OpenSlotPicker key={coach.id} coach={coach} />
    </>
  );
};

export const BookLessonScreen = ({ navigation }) => {
  const { t } = useTranslation('lessons');
  const { isUnlocked } = useFeatureGate('lessonBooking');
  const refresh = useRefresh();
  return (
    <Screen title={t('booking.title')} onRefresh={refresh}>
      {isUnlocked ? (
        <CoachSlots navigation={navigation} />
      ) : (
        <LockedState
          feature="lessonBooking"
          title={t('booking.locked.title')}
          message={t('booking.locked.message')}
        />
      )}
    </Screen>
  );
};
