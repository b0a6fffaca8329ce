import {
  canOwnAnotherHorse,
  hasHorsePermission,
  horseType,
} from '@hoofspoor/shared/horses.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FREE_HORSE_LIMIT, hasFeature } from '@hoofspoor/shared/tiers.js';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';
import { useFeatureGate } from '../plans/useFeatureGate.js';
import { useRecords } from '../data/useRecords.js';

/** The horses on which the user has `permission`, by name. */
export const useHorses = (permission = 'view') => {
  const { records, isLoading } = useRecords(horseType, { index: 'byName' });
  return useMemo(() => {
    const horses = records.filter(horse =>
      hasHorsePermission(horse, permission),
    );
    return {
      horses,
      horsesById: new Map(horses.map(horse => [horse.id, horse])),
      isLoading,
    };
  }, [records, permission, isLoading]);
};

/** Returns a handler that opens the horse form, or the Paywall at the Free limit. */
export const useAddHorse = () => {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { tier } = useCurrentUser();
  const { openPaywall } = useFeatureGate('unlimitedHorses');

  return async () => {
    const horses = await store.listRecords(horseType);
    if (
      canOwnAnotherHorse(
        tier,
        horses.filter(horse => horse.role === 'owner').length,
      )
    ) {
      navigation.navigate('HorseForm');
    } else {
      openPaywall();
    }
  };
};

export const useOwnedHorses = () => {
  const { tier } = useCurrentUser();
  const { horses, isLoading } = useHorses();
  const ownedHorses = horses.filter(horse => horse.role === 'owner');
  const isOverLimit =
    !hasFeature(tier, 'unlimitedHorses') &&
    ownedHorses.length > FREE_HORSE_LIMIT;
  return { ownedHorses, isOverLimit, isLoading };
};
