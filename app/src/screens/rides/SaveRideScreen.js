import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LoadingState,
  Screen,
  showToast,
} from '../../components/index.js';
import { RideDetailsForm } from '../../components/rides/RideDetailsForm.js';
import {
  useRideDraft,
  useRideDraftActions,
  useRideDrafts,
} from '../../hooks/rides/useRideDrafts.js';
import { formatRideStart, formatRideTotals } from '../../utils/rideText.js';

const DRAFT_ROUTE_NAMES = ['UnsavedRides', 'SaveRide'];

// After the last draft, Back from the ride skips the empty UnsavedRides screen.
const replaceDraftRoutes = (navigation, rideId) => {
  const keptRoutes = navigation
    .getState()
    .routes.filter(({ name }) => !DRAFT_ROUTE_NAMES.includes(name));
  navigation.reset({
    index: keptRoutes.length,
    routes: [...keptRoutes, { name: 'RideDetail', params: { rideId } }],
  });
};

export const SaveRideScreen = ({ navigation, route }) => {
  const { t } = useTranslation('rides');
  const { draft, isLoading } = useRideDraft(route.params.draftId);
  const hasOtherDrafts = useRideDrafts().drafts.length > 1;
  const { saveDraft, confirmDiscard } = useRideDraftActions();

  if (!draft) {
    return (
      <Screen>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            title={t('save.missingTitle')}
            message={t('save.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  const saveRide = async details => {
    await saveDraft(draft.id, details);
    if (hasOtherDrafts) {
      showToast(t('save.done'));
      navigation.goBack();
    } else {
      replaceDraftRoutes(navigation, draft.id);
    }
  };

  const discardRide = async () => {
    if (await confirmDiscard(draft)) {
      navigation.goBack();
    }
  };

  return (
    <RideDetailsForm
      ride={draft}
      title={t('save.title')}
      subtitle={`${formatRideStart(draft)} · ${formatRideTotals(draft)}`}
      submitLabel={t('save.title')}
      onSubmit={saveRide}
      deleteLabel={t('discard.action')}
      onDelete={discardRide}
    />
  );
};
