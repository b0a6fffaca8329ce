import { formatRand } from '@hoofspoor/shared/money.js';
import { findPlan } from '@hoofspoor/shared/plans.js';
import { TIERS } from '@hoofspoor/shared/tiers.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { AppText, Card, TileGrid } from '../index.js';

export const TierPicker = ({ plans, period, value, onChange }) => {
  const { t } = useTranslation('plans');
  const { tier: currentTier } = useCurrentUser();

  const describeTier = tier => {
    if (tier === currentTier) {
      return t('yourPlan');
    }
    const plan = findPlan(plans, tier, period);
    return plan
      ? t(`price.${period}`, { amount: formatRand(plan.priceCents) })
      : t(`audiences.${tier}`);
  };

  return (
    <View role="radiogroup" aria-label={t('title')}>
      <TileGrid>
        {TIERS.map(tier => (
          <Card
            key={tier}
            role="radio"
            aria-checked={tier === value}
            isDark={tier === value}
            gap="xxs"
            onPress={() => onChange(tier)}
            style={styles.tile}
          >
            <AppText variant="row">{t(`tiers.${tier}`)}</AppText>
            <AppText variant="detail" tone="secondary">
              {describeTier(tier)}
            </AppText>
          </Card>
        ))}
      </TileGrid>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md },
});
