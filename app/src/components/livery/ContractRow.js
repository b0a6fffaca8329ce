import { getMonth } from '@hoofspoor/shared/books/months.js';
import { getRate } from '@hoofspoor/shared/liveryRates.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../utils/format.js';
import { getContractBadge } from '../../utils/liveryText.js';
import { ListRow } from '../index.js';

export const ContractRow = ({ contract, hasClientName = false }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const today = useSastToday();
  const { type, monthlyFeeCents } = getRate(contract, getMonth(today));
  const typeName = t(`types.${type}`);
  const isOnboarding = contract.status === 'onboarding';
  const details = [
    hasClientName && contract.clientName,
    !isOnboarding && typeName,
  ];

  return (
    <ListRow
      title={contract.horseName}
      subtitle={joinDetails(details)}
      value={isOnboarding ? undefined : formatRand(monthlyFeeCents)}
      badge={getContractBadge(contract, today)}
      onPress={() =>
        navigation.navigate('LiveryContract', { contractId: contract.id })
      }
    />
  );
};
