import { horseTransferType } from '@hoofspoor/shared/horseShares.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../hooks/useRecordActions.js';
import { Banner, confirmAction } from '../index.js';

export const TransferBanner = ({ transfer }) => {
  const { t } = useTranslation('sharing');
  const { deleteRecord } = useRecordActions(horseTransferType);

  const withdrawTransfer = async () => {
    const isConfirmed = await confirmAction({
      title: t('transfer.withdrawTitle'),
      message: t('transfer.withdrawMessage', { horseName: transfer.horseName }),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(transfer);
    }
  };

  return (
    <Banner
      tone="warning"
      icon={ArrowRightLeft}
      title={t('transfer.pendingTitle')}
      message={t('transfer.pendingMessage', { email: transfer.email })}
      actionLabel={t('transfer.withdraw')}
      onAction={withdrawTransfer}
    />
  );
};
