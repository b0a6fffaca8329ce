import Crown from 'lucide-react-native/icons/crown';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useOwnedHorses } from '../../hooks/horses/useHorses.js';
import { useCurrentEntitlement } from '../../hooks/plans/usePlans.js';
import { formatDate } from '../../utils/format.js';
import { HorseIcon, ListGroup, ListRow } from '../index.js';

export const CurrentPlanRows = () => {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { tier } = useCurrentUser();
  const { expiresAt, isPurchased } = useCurrentEntitlement() ?? {};
  const { isOverLimit } = useOwnedHorses();

  return (
    <ListGroup>
      <ListRow
        icon={Crown}
        title={t('current.title', { tier: t(`tiers.${tier}`) })}
        subtitle={
          expiresAt &&
          t(isPurchased ? 'current.paidUntil' : 'current.endsOn', {
            date: formatDate(expiresAt),
          })
        }
      />
      {isOverLimit ? (
        <ListRow
          icon={HorseIcon}
          tone="warning"
          title={t('activeHorses.choose')}
          onPress={() => navigation.navigate('ActiveHorses')}
        />
      ) : null}
    </ListGroup>
  );
};
