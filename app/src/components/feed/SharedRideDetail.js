import { HIDDEN_END_M, decodeRoute } from '@hoofspoor/shared/track/route.js';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  LoadingState,
  Screen,
  TextCard,
} from '../index.js';
import { RideCard } from '../rides/RideCard.js';
import { RideFactsCard } from '../rides/RideFactsCard.js';

const SharedRideContent = ({ ride, message }) => {
  const { t } = useTranslation('feed');
  const route = useMemo(() => decodeRoute(ride.route), [ride.route]);
  return (
    <>
      <RideCard ride={ride} route={route} />
      <TextCard text={message} />
      {ride.source !== 'manual' && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          message={t('sharedRide.hiddenEnds', { metres: HIDDEN_END_M })}
        />
      )}
      <RideFactsCard ride={ride} horseName={ride.horseName} isOwnRide={false} />
    </>
  );
};

/** `share` is a feed post or a ride share, or undefined once the ride is unshared. */
export const SharedRideDetail = ({ share, isLoading, actions }) => {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();

  if (share) {
    return (
      <Screen
        isDark
        hasCompactTitle
        title={share.ride.riderName}
        actions={actions}
      >
        <SharedRideContent ride={share.ride} message={share.message} />
      </Screen>
    );
  }
  return (
    <Screen isDark>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={EyeOff}
          title={t('sharedRide.missingTitle')}
          message={t('sharedRide.missingMessage')}
          actionLabel={t('sync:missing.goBack')}
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};
