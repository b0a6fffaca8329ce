import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRideDraftActions } from '../../hooks/rides/useRideDrafts.js';
import { translateError } from '../../i18n/i18n.js';
import {
  formatDistance,
  formatDuration,
  formatSpeed,
} from '../../utils/format.js';
import { formatRideStart } from '../../utils/rideText.js';
import {
  AppText,
  Banner,
  Card,
  IconButton,
  PillButton,
  Row,
  Stack,
} from '../index.js';
import { RouteThumbnail } from './RouteThumbnail.js';

export const DraftCard = ({ draft }) => {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const { confirmDiscard } = useRideDraftActions();

  return (
    <Card testID="ride-draft">
      <Row gap="md">
        <RouteThumbnail polylines={draft.route} size={72} />
        <Stack gap="xxs" isFlexible>
          <AppText variant="caption" tone="secondary">
            {formatRideStart(draft)}
          </AppText>
          <AppText variant="section">{`${formatDistance(draft.distanceM)} · ${formatDuration(draft.durationS)}`}</AppText>
          <AppText variant="detail" tone="secondary">
            {t('drafts.averageSpeed', {
              speed: formatSpeed(draft.avgSpeedKmh),
            })}
          </AppText>
        </Stack>
      </Row>
      {draft.refusalCode ? (
        <Banner
          tone="warning"
          title={t('drafts.refused')}
          message={translateError(draft.refusalCode)}
        />
      ) : null}
      <Row>
        <IconButton
          icon={Trash}
          variant="danger"
          size="small"
          label={t('discard.action')}
          onPress={() => confirmDiscard(draft)}
        />
        <PillButton
          isFlexible
          variant="dark"
          size="small"
          label={t('drafts.save')}
          onPress={() => navigation.navigate('SaveRide', { draftId: draft.id })}
        />
      </Row>
    </Card>
  );
};
