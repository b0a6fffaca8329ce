import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useTrailGuide } from '../../hooks/rides/useTrailGuide.js';
import { formatShortDistance } from '../../utils/format.js';
import { AppText, TintedIcon, Row, Stack } from '../index.js';

const STATUS_STYLES = {
  approaching: { icon: Signpost, tone: 'neutral' },
  onRoute: { icon: Signpost, tone: 'accent' },
  offRoute: { icon: TriangleAlert, tone: 'danger' },
  finished: { icon: Flag, tone: 'success' },
};

export const TrailProgressPanel = () => {
  const { t } = useTranslation('trails');
  const { status, trailName, remainingM, offsetM } = useTrailGuide();
  if (status === null) {
    return null;
  }
  const isOffRoute = status === 'offRoute';
  const distances = {
    remaining: formatShortDistance(remainingM),
    offset: formatShortDistance(offsetM ?? 0),
  };
  const remainingText = t('guide.onRoute', distances);

  return (
    <Row gap="md" accessible testID="trail-progress">
      <TintedIcon {...STATUS_STYLES[status]} />
      <Stack gap="none" isFlexible>
        <AppText variant="cardTitle" tone={isOffRoute ? 'danger' : 'primary'}>
          {offsetM === null ? remainingText : t(`guide.${status}`, distances)}
        </AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={1}>
          {isOffRoute ? `${remainingText} · ${trailName}` : trailName}
        </AppText>
      </Stack>
    </Row>
  );
};
