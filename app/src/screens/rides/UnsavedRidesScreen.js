import { MAX_DRAFT_COUNT } from '@hoofspoor/shared/rides.js';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen } from '../../components/index.js';
import { DraftCard } from '../../components/rides/DraftCard.js';
import { useRideDrafts } from '../../hooks/rides/useRideDrafts.js';

const renderDraft = ({ item }) => <DraftCard draft={item} />;

export const UnsavedRidesScreen = ({ navigation }) => {
  const { t } = useTranslation('rides');
  const { drafts, isLoading } = useRideDrafts();

  return (
    <ListScreen
      title={t('drafts.title')}
      subtitle={
        drafts.length > 0
          ? t('drafts.subtitle', {
              draftCount: drafts.length,
              limit: MAX_DRAFT_COUNT,
            })
          : undefined
      }
      data={drafts}
      renderItem={renderDraft}
      isLoading={isLoading}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('drafts.emptyTitle')}
          message={t('drafts.emptyMessage')}
          actionLabel={t('drafts.emptyAction')}
          onAction={() => navigation.replace('Rides')}
        />
      }
    />
  );
};
