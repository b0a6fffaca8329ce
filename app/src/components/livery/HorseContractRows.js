import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords.js';
import { ListRow } from '../index.js';

/** Links a horse's profile to its current contracts, and discloses the yard's access. */
export const HorseContractRows = ({ horse }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { records } = useRecords(liveryContractType, {
    index: 'byHorse',
    prefix: [horse.id],
  });

  return records
    .filter(contract => contract.status !== 'ended')
    .map(({ id, clientName, isHorseShared, isYardProfile }) => (
      <ListRow
        key={id}
        isCard
        icon={Warehouse}
        title={t('contract.title')}
        subtitle={
          isHorseShared && !isYardProfile
            ? t('consent.shared', { name: horse.name })
            : clientName
        }
        onPress={() =>
          navigation.navigate(
            'LiveryContract',
            { contractId: id },
            { pop: true },
          )
        }
      />
    ));
};
