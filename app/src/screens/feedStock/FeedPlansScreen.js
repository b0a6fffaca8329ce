import { getRecipientId, listRecipients } from '@hoofspoor/shared/feedStock.js';
import { group } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  ListScreen,
  SearchInput,
} from '../../components/index.js';
import { useCurrentPlans } from '../../hooks/stable/useFeedStock.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useCurrentContracts } from '../../hooks/stable/useLivery.js';
import { matchesSearch } from '../../utils/search.js';

export const FeedPlansScreen = ({ navigation, route }) => {
  const { t } = useTranslation('feedStock');
  const { stableId } = route.params;
  const [searchText, setSearchText] = useState('');
  const { plans } = useCurrentPlans(stableId);
  const { contracts, isLoading } = useCurrentContracts(stableId);
  const { horses } = useHorses('editAnyCare');
  const plansByRecipientId = group(plans, getRecipientId);
  const recipients = listRecipients({ stableId, contracts, horses, plans });

  const describePlans = recipient =>
    plansByRecipientId
      .get(getRecipientId(recipient))
      ?.map(plan => plan.feedName)
      .join(', ') ?? t('plan.empty');

  return (
    <ListScreen
      title={t('plans.title')}
      toolbar={
        <SearchInput
          value={searchText}
          onChange={setSearchText}
          placeholder={t('horses:search')}
        />
      }
      data={recipients.filter(({ horseName }) =>
        matchesSearch(horseName, searchText),
      )}
      keyExtractor={getRecipientId}
      renderItem={({ item: recipient }) => (
        <ListRow
          isCard
          title={recipient.horseName}
          subtitle={describePlans(recipient)}
          onPress={() => navigation.navigate('FeedPlan', { recipient })}
        />
      )}
      isLoading={isLoading}
      emptyState={
        <EmptyState
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        />
      }
    />
  );
};
