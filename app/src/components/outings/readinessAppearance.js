import { getReadinessCategory } from '@hoofspoor/shared/outings.js';
import { i18n } from '../../i18n/i18n.js';

const TONES_BY_CATEGORY = {
  ready: 'success',
  nearly_ready: 'warning',
  not_ready: 'danger',
};

export const getReadinessBadge = score => {
  const category = getReadinessCategory(score);
  return {
    label: i18n.t(`outings:readiness.${category}`),
    tone: TONES_BY_CATEGORY[category],
  };
};
