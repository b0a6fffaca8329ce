import { horseTransferType } from '@hoofspoor/shared/horseShares.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { Banner } from '../index.js';

export const TransferBanner = ({ transfer }) => {
  const { t } = useTranslation('sharing');
  const confirmDelete = useConfirmedDelete(horseTransferType);

  const withdrawTransfer = () =>
    confirmDelete(transfer, {
      title: t('transfer.withdrawTitle'),
      message: t('transfer.withdrawMessage', { horseName: transfer.horseName }),
      confirmLabel: t('withdraw.confirm'),
    });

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
