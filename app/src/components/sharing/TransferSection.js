import { horseTransferType } from '@hoofspoor/shared/horseShares.js';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../hooks/useRecordActions.js';
import { Banner, confirmAction, ListGroup, ListRow } from '../index.js';

export const TransferSection = ({ horse, pendingTransfer }) => {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { deleteRecord } = useRecordActions(horseTransferType);

  const withdrawTransfer = async () => {
    const isConfirmed = await confirmAction({
      title: t('transfer.withdrawTitle'),
      message: t('transfer.withdrawMessage', { horseName: horse.name }),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(pendingTransfer);
    }
  };

  if (pendingTransfer) {
    return (
      <Banner
        tone="warning"
        icon={ArrowRightLeft}
        title={t('transfer.pendingTitle')}
        message={t('transfer.pendingMessage', { email: pendingTransfer.email })}
        actionLabel={t('transfer.withdraw')}
        onAction={withdrawTransfer}
      />
    );
  }
  return (
    <ListGroup title={t('transfer.section')}>
      <ListRow
        icon={ArrowRightLeft}
        title={t('transfer.action')}
        subtitle={t('transfer.actionSubtitle')}
        onPress={() =>
          navigation.navigate('TransferHorse', { horseId: horse.id })
        }
      />
    </ListGroup>
  );
};
