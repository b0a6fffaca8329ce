import { toLocalTime } from '@hoofspoor/shared/dates.js';
import { MEALS } from '@hoofspoor/shared/feedStock.js';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildFeedSheet, getMealAt } from '@hoofspoor/shared/feedUsage.js';
import {
  Card,
  DetailRow,
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
} from '../../components/index.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCurrentPlans } from '../../hooks/stable/useFeedStock.js';
import { useSastToday } from '../../hooks/useToday.js';
import { formatKilograms } from '../../utils/feedStockText.js';
import { formatShortDate } from '../../utils/format.js';

const describeRecipient = ({ horseName, plans }) => {
  const rations = plans.map(
    plan => `${plan.feedName} ${formatKilograms(plan.amountPerFeedKg)}`,
  );
  return `${horseName}: ${rations.join(', ')}`;
};

const RecipientCard = ({ recipient }) => (
  <Card title={recipient.horseName} gap="xs">
    {recipient.plans.map(plan => (
      <DetailRow
        key={plan.id}
        label={plan.feedName}
        value={formatKilograms(plan.amountPerFeedKg)}
      />
    ))}
  </Card>
);

export const FeedRoomSheetScreen = ({ navigation, route }) => {
  const { t } = useTranslation('feedStock');
  const { share } = useServices();
  const today = useSastToday();
  const [meal, setMeal] = useState(() => getMealAt(toLocalTime(Date.now())));
  const { plans, isLoading } = useCurrentPlans(route.params.stableId);
  const { recipients, totals } = buildFeedSheet(plans, today, meal);
  const hasRecipients = recipients.length > 0;

  const shareSheet = () => {
    const title = `${t(`meals.${meal}`)}, ${formatShortDate(today)}`;
    const message = [title, ...recipients.map(describeRecipient)].join('\n');
    return share.shareText({ title, message });
  };

  return (
    <ListScreen
      title={t('sheet.title')}
      subtitle={formatShortDate(today)}
      hasCompactTitle
      actions={
        hasRecipients ? (
          <IconButton
            icon={Share}
            label={t('actions.share')}
            onPress={shareSheet}
          />
        ) : null
      }
      toolbar={
        <FilterChips
          label={t('plan.meals')}
          options={MEALS.map(value => ({ value, label: t(`meals.${value}`) }))}
          value={meal}
          onChange={setMeal}
        />
      }
      header={
        hasRecipients ? (
          <Card
            isDark
            title={t('sheet.total', { count: recipients.length })}
            gap="xs"
          >
            {totals.map(({ feedItemId, feedName, totalKg }) => (
              <DetailRow
                key={feedItemId}
                label={feedName}
                value={formatKilograms(totalKg)}
              />
            ))}
          </Card>
        ) : null
      }
      data={recipients}
      renderItem={({ item }) => <RecipientCard recipient={item} />}
      isLoading={isLoading}
      emptyState={
        <EmptyState
          title={t('sheet.emptyTitle')}
          message={t('sheet.emptyMessage')}
          actionLabel={t('plans.title')}
          onAction={() => navigation.navigate('FeedPlans', route.params)}
        />
      }
    />
  );
};
