import {
  getContractStatus,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useChargeCheck } from '../../hooks/books/useInvoices.js';
import { useSastToday } from '../../hooks/useToday.js';
import { HorseIcon, ListGroup, ListRow, showToast } from '../index.js';
import { EndContractSheet } from './EndContractSheet.js';

export const ContractManagerMenu = ({ contract }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(liveryContractType);
  const hasCharges = useChargeCheck();
  const [isEnding, setIsEnding] = useState(false);
  const { clientId, horseId } = contract;
  const isHorseVisible = useHorses().horsesById.has(horseId);
  const isActive = getContractStatus(contract, useSastToday()) === 'active';

  const deleteContract = async () => {
    if (await hasCharges(contract)) {
      showToast(t('invoices:errors.contract_has_charges'));
      return;
    }
    await confirmDelete(contract, {
      title: t('contract.deleteTitle'),
      message: t('contract.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon={User}
          title={contract.clientName}
          subtitle={t('contract.client')}
          onPress={() =>
            navigation.navigate('LiveryClient', { clientId }, { pop: true })
          }
        />
        <ListRow
          icon={HorseIcon}
          title={t('contract.horseProfile')}
          subtitle={isHorseVisible ? undefined : t('contract.horseNotShared')}
          onPress={
            isHorseVisible
              ? () => navigation.navigate('HorseProfile', { horseId })
              : undefined
          }
        />
        {isActive ? (
          <ListRow
            icon={CalendarX}
            tone="warning"
            title={t('end.title')}
            onPress={guardAction(() => setIsEnding(true))}
          />
        ) : null}
        <ListRow
          icon={Trash}
          title={t('contract.delete')}
          isDestructive
          onPress={deleteContract}
        />
      </ListGroup>
      {isEnding ? (
        <EndContractSheet
          contract={contract}
          onClose={() => setIsEnding(false)}
        />
      ) : null}
    </>
  );
};
