import { toLocalDate } from '@hoofspoor/shared/dates.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { HIDDEN_END_M, hideRouteEnds } from '@hoofspoor/shared/track/route.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { PicturePreview } from '../../components/sharePictures/PicturePreview.js';
import { RidePicture } from '../../components/sharePictures/RidePicture.js';
import { SharePictureScreen } from '../../components/sharePictures/SharePictureScreen.js';
import { useRideHorseName } from '../../hooks/rides/useRides.js';
import { useRideRoute } from '../../hooks/rides/useRideTrack.js';

const RidePictureDetail = ({ ride }) => {
  const { t } = useTranslation('challenges');
  const horseName = useRideHorseName(ride);
  const fullRoute = useRideRoute(ride);
  const picture = (
    <RidePicture
      ride={ride}
      horseName={horseName}
      publicRoute={hideRouteEnds(fullRoute)}
    />
  );

  return (
    <SharePictureScreen
      title={t('picture.rideTitle')}
      isScrollable={false}
      picture={picture}
      filename={`hoofspoor-ride-${toLocalDate(ride.startedAt)}.png`}
    >
      <PicturePreview label={t('picture.preview')}>{picture}</PicturePreview>
      {fullRoute.length > 0 && (
        <AppText variant="detail" tone="secondary" isCentered>
          {t('picture.hiddenEnds', { metres: HIDDEN_END_M })}
        </AppText>
      )}
    </SharePictureScreen>
  );
};

export const RidePictureScreen = ({ route }) => (
  <RecordLoader recordType={rideType} id={route.params.rideId}>
    {ride => <RidePictureDetail ride={ride} />}
  </RecordLoader>
);
