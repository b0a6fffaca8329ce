import { useTranslation } from 'react-i18next';
import { useRecipientPlans } from '../../hooks/stable/useFeedStock.js';
import { describeMeals, formatKilograms } from '../../utils/feedStockText.js';
import { joinDetails } from '../../utils/format.js';
import { AppText, ListGroup, ListRow } from '../index.js';

/** One horse's plan. The rows are read-only without `onSelect(plan)`. */
export const FeedPlanRows = ({ recipientId, onSelect }) => {
  const { t } = useTranslation('feedStock');
  const plans = useRecipientPlans(recipientId);
  if (plans.length === 0) {
    return <AppText tone="secondary">{t('plan.empty')}</AppText>;
  }
  return (
    <ListGroup>
      {plans.map(plan => (
        <ListRow
          key={plan.id}
          title={plan.feedName}
          subtitle={joinDetails([
            t('plan.perFeed', {
              amount: formatKilograms(plan.amountPerFeedKg),
            }),
            describeMeals(plan.meals),
          ])}
          onPress={onSelect && (() => onSelect(plan))}
        />
      ))}
    </ListGroup>
  );
};
