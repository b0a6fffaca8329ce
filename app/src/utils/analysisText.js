import { i18n } from '../i18n/i18n.js';

export const formatGait = gait => i18n.t(`analysis:gaits.${gait}`);

export const formatTempo = stridesPerMin =>
  i18n.t('analysis:stridesPerMinute', { value: Math.round(stridesPerMin) });

export const formatStride = strideM =>
  `${strideM.toFixed(2)} ${i18n.t('units.m')}`;
