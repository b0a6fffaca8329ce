import { useTranslation } from 'react-i18next';
import { formatMetres, formatSpeed } from '../../utils/format.js';
import { Card, DetailRow } from '../index.js';

export const RideFactsCard = ({ ride, horseName, isOwnRide }) => {
  const { t } = useTranslation('rides');
  return (
    <Card>
      <DetailRow label={t('labels.horse')} value={horseName} />
      {!isOwnRide && (
        <DetailRow label={t('detail.rider')} value={ride.riderName} />
      )}
      {ride.route.length > 0 && (
        <>
          <DetailRow
            label={t('figures.topSpeed')}
            value={formatSpeed(ride.maxSpeedKmh)}
          />
          <DetailRow
            label={t('figures.climb')}
            value={formatMetres(ride.elevGainM)}
          />
        </>
      )}
      <DetailRow
        label={t('detail.source')}
        value={t(`sources.${ride.source}`)}
      />
    </Card>
  );
};
