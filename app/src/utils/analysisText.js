import { i18n } from '../i18n/i18n.js';
import { formatDecimal, formatDistance } from './format.js';

export const formatGait = gait => i18n.t(`analysis:gaits.${gait}`);

export const formatTempo = stridesPerMin =>
  i18n.t('analysis:stridesPerMinute', { value: Math.round(stridesPerMin) });

export const formatStride = strideM =>
  `${strideM.toFixed(2)} ${i18n.t('units.m')}`;

export const formatMetres = metres =>
  `${formatDecimal(metres, 0)} ${i18n.t('units.m')}`;

/** "85 m" below a kilometre, and "1.2 km" from there. */
export const formatShortDistance = metres =>
  metres < 1000 ? formatMetres(metres) : formatDistance(metres);
