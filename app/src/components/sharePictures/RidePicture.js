import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
  Svg,
} from 'react-native-svg';
import { colors } from '../../constants/theme.js';
import {
  formatDate,
  formatDistance,
  formatSpeed,
  formatStopwatch,
} from '../../utils/format.js';
import { formatRideTitle } from '../../utils/rideText.js';
import { HoofprintMark } from '../index.js';
import { createViewport } from '../rides/routeViewport.js';
import { ARTWORK_PIXELS, PictureLayout } from './PictureLayout.js';
import { toPoints } from './pictureSize.js';

const RouteArtwork = ({ route }) => {
  const gradientId = useId();
  const size = toPoints(ARTWORK_PIXELS);
  const radius = ARTWORK_PIXELS / 2;
  const { buildPath } = createViewport(route.flat(), {
    width: ARTWORK_PIXELS,
    height: ARTWORK_PIXELS,
    padding: 80,
  });
  const path = route.map(buildPath).join('');

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${ARTWORK_PIXELS} ${ARTWORK_PIXELS}`}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={path}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeWidth={30}
        />
        <Path d={path} stroke={colors.white} strokeWidth={11} />
      </G>
    </Svg>
  );
};

/** `publicRoute` must already have its ends removed. */
export const RidePicture = ({ ride, horseName, publicRoute }) => {
  const { t } = useTranslation('rides');
  const hasDistance = ride.distanceM > 0;
  const figures = [
    hasDistance && {
      label: t('figures.distance'),
      value: formatDistance(ride.distanceM),
    },
    { label: t('figures.duration'), value: formatStopwatch(ride.durationS) },
    hasDistance && {
      label: t('figures.averageSpeed'),
      value: formatSpeed(ride.avgSpeedKmh),
    },
  ];

  return (
    <PictureLayout
      title={horseName}
      subtitle={`${formatRideTitle(ride)} · ${formatDate(ride.startedAt)}`}
      figures={figures.filter(Boolean)}
    >
      {publicRoute.length > 0 ? (
        <RouteArtwork route={publicRoute} />
      ) : (
        <HoofprintMark size={toPoints(ARTWORK_PIXELS * 0.6)} />
      )}
    </PictureLayout>
  );
};
