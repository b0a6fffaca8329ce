import { BILLING_PERIODS } from '@hoofspoor/shared/plans.js';
import {
  FEATURE_TIERS,
  hasFeature,
  isTierAtLeast,
} from '@hoofspoor/shared/tiers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Screen,
  SegmentedControl,
  showToast,
  TextButton,
} from '../../components/index.js';
import { BenefitsCard } from '../../components/plans/BenefitsCard.js';
import { CurrentPlanRows } from '../../components/plans/CurrentPlanRows.js';
import { PlanFooter } from '../../components/plans/PlanFooter.js';
import { TierPicker } from '../../components/plans/TierPicker.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import {
  useAppStoreTier,
  useHasPendingReceipt,
  usePlanCatalog,
} from '../../hooks/plans/usePlans.js';
import { usePurchaseActions } from '../../hooks/plans/usePurchaseActions.js';

const getInitialTier = (feature, currentTier) =>
  FEATURE_TIERS[feature] ?? (currentTier === 'free' ? 'basic' : currentTier);

/** Opened by a gate with `feature`, or from the You tab without it. */
export const PaywallScreen = ({ navigation, route }) => {
  const { t } = useTranslation('plans');
  const feature = route.params?.feature;
  const user = useCurrentUser();
  const catalog = usePlanCatalog();
  const appStoreTier = useAppStoreTier();
  const hasPendingReceipt = useHasPendingReceipt();
  const { purchasePlan, restorePurchases } = usePurchaseActions();
  const [tier, setTier] = useState(getInitialTier(feature, user.tier));
  const [period, setPeriod] = useState('monthly');

  const finishUpgrade = newTier => {
    showToast(t('activated', { tier: t(`tiers.${newTier}`) }));
    if (feature && hasFeature(newTier, feature) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={t('title')}
      hasCompactTitle
      actions={
        catalog.hasBilling ? (
          <TextButton
            label={t('restore')}
            onPress={async () => finishUpgrade(await restorePurchases())}
          />
        ) : null
      }
      footer={
        <PlanFooter
          catalog={catalog}
          tier={tier}
          period={period}
          onPurchase={async plan => finishUpgrade(await purchasePlan(plan))}
        />
      }
    >
      {hasPendingReceipt || isTierAtLeast(user.tier, appStoreTier) ? null : (
        <Banner
          message={t('restoreHint', { tier: t(`tiers.${appStoreTier}`) })}
        />
      )}
      {feature ? null : <CurrentPlanRows />}
      {catalog.hasBilling ? (
        <SegmentedControl
          label={t('period')}
          options={BILLING_PERIODS.map(value => ({
            value,
            label: t(`periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      ) : null}
      <TierPicker
        plans={catalog.plans}
        period={period}
        value={tier}
        onChange={setTier}
      />
      <BenefitsCard tier={tier} feature={feature} />
      <AppText variant="detail" tone="secondary" isCentered>
        {t('lapseNote')}
      </AppText>
    </Screen>
  );
};
