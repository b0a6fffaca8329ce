import { HOOFPRINT_PATHS } from '@hoofspoor/shared/brand.js';
import { memo } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { medalColors, ribbonColors } from '../../constants/theme.js';
import { MedalFace } from './MedalFace.js';
import { LAUREL_PATH, LEVEL_PATHS } from './medalGeometry.js';

const VIEW_BOX = '-50 -50 100 130';
const MEDAL_HEIGHT_RATIO = 1.3;

const UNEARNED_RIBBON = {
  band: medalColors.unearned.base,
  shade: medalColors.unearned.shade,
  stripe: medalColors.unearned.highlight,
};

const RibbonTail = ({ transform, ribbon }) => (
  <G transform={transform}>
    <Path d="M-13 0V79L0 69L13 79V0Z" fill={ribbon.band} />
    <Path
      d="M-9.5 0V76.3L-7.5 74.8V0ZM9.5 0V76.3L7.5 74.8V0Z"
      fill={ribbon.stripe}
    />
    <Path d="M-13 0V52Q0 56 13 52V0Z" fill={ribbon.shade} fillOpacity={0.7} />
  </G>
);

const Emblem = ({ level, color, offsetY }) => (
  <G fill={color} transform={`translate(0 ${offsetY})`}>
    <Path d={LAUREL_PATH + LEVEL_PATHS[level].stars} />
    <Path
      d={HOOFPRINT_PATHS.join('')}
      transform="scale(0.36) translate(-50 -50)"
    />
  </G>
);

/** A rosette. `size` is its width. Decorative: the caller names the level in text. */
export const MedalIcon = memo(({ level, size, isEarned = true }) => {
  const finish = medalColors[isEarned ? level : 'unearned'];
  const ribbon = isEarned ? ribbonColors : UNEARNED_RIBBON;
  return (
    <View aria-hidden>
      <Svg width={size} height={size * MEDAL_HEIGHT_RATIO} viewBox={VIEW_BOX}>
        <RibbonTail ribbon={ribbon} transform="rotate(17)" />
        <RibbonTail ribbon={ribbon} transform="rotate(-17)" />
        <MedalFace level={level} finish={finish} />
        <Emblem level={level} color={finish.highlight} offsetY={0.7} />
        <Emblem level={level} color={finish.shade} offsetY={0} />
      </Svg>
    </View>
  );
});
