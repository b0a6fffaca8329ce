import { useTranslation } from 'react-i18next';
import { Banner } from '../index.js';

export const BookingStatusBanner = ({ booking }) => {
  const { t } = useTranslation('lessons');
  if (booking.status === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        title={t('status.cancelled')}
        message={booking.isPending ? t('status.cancellationQueued') : undefined}
      />
    );
  }
  if (booking.isUnconfirmed) {
    return (
      <Banner
        tone="warning"
        title={t('status.unconfirmed')}
        message={t('status.unconfirmedMessage')}
      />
    );
  }
  return <Banner tone="success" title={t(`status.${booking.status}`)} />;
};
