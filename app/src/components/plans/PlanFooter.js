import { formatRand } from '@hoofspoor/shared/money.js';
import { computeAnnualSavingCents, findPlan } from '@hoofspoor/shared/plans.js';
import { isTierAtLeast } from '@hoofspoor/shared/tiers.js';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import {
  useCurrentEntitlement,
  useHasPendingReceipt,
} from '../../hooks/plans/usePlans.js';
import { AppText, Banner, PillButton } from '../index.js';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

// The stores allow a cancellation or a change to a lower tier only on their own page.
const IncludedTierButton = ({ isCurrentTier }) => {
  const { t } = useTranslation('plans');
  return useCurrentEntitlement()?.isPurchased ? (
    <PillButton
      variant="secondary"
      label={t('manage')}
      onPress={() => Linking.openURL(SUBSCRIPTIONS_URL)}
    />
  ) : (
    <PillButton
      variant="secondary"
      label={t(isCurrentTier ? 'isCurrent' : 'isIncluded')}
      isDisabled
    />
  );
};

/** The Paywall's main action for the selected `tier` and `period`. */
export const PlanFooter = ({ catalog, tier, period, onPurchase }) => {
  const { t } = useTranslation('plans');
  const { tier: currentTier } = useCurrentUser();
  const hasPendingReceipt = useHasPendingReceipt();
  const plan = findPlan(catalog.plans, tier, period);

  if (!catalog.hasBilling) {
    return (
      <Banner tone="neutral" message={t('errors.purchases_unavailable')} />
    );
  }
  if (hasPendingReceipt) {
    return <Banner title={t('pending.title')} message={t('pending.message')} />;
  }
  if (isTierAtLeast(currentTier, tier)) {
    return <IncludedTierButton isCurrentTier={tier === currentTier} />;
  }
  if (catalog.isLoading) {
    return <PillButton label={t('labels.loading')} isBusy />;
  }
  if (!plan) {
    return (
      <Banner
        tone="warning"
        message={t('noPrice')}
        actionLabel={t('actions.retry')}
        onAction={catalog.refetch}
      />
    );
  }

  const savingCents =
    period === 'annual' ? computeAnnualSavingCents(catalog.plans, tier) : 0;
  const price = t(`price.${period}`, { amount: formatRand(plan.priceCents) });
  return (
    <>
      <AppText variant="caption" tone="secondary" isCentered>
        {t(savingCents > 0 ? 'termsWithSaving' : 'terms', {
          price,
          saving: formatRand(savingCents),
        })}
      </AppText>
      <PillButton
        label={t('buy', { tier: t(`tiers.${tier}`) })}
        onPress={() => onPurchase(plan)}
      />
    </>
  );
};
