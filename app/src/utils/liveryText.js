import { getContractStatus } from '@hoofspoor/shared/livery.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { i18n } from '../i18n/i18n.js';
import { formatDayMonth } from './format.js';

const STATUS_TONES = {
  onboarding: 'warning',
  active: 'success',
  ended: 'neutral',
};

/** A badge for an arrival or a departure that is still to come; otherwise null. */
const getTransitionBadge = ({ startDate, endDate }, today) => {
  if (startDate > today) {
    return {
      label: i18n.t('livery:status.arriving', {
        date: formatDayMonth(startDate),
      }),
      tone: 'accent',
    };
  }
  return endDate
    ? {
        label: i18n.t('livery:status.leaving', {
          date: formatDayMonth(endDate),
        }),
        tone: 'warning',
      }
    : null;
};

export const getContractBadge = (contract, today) => {
  const status = getContractStatus(contract, today);
  const transitionBadge =
    status === 'active' ? getTransitionBadge(contract, today) : null;
  return (
    transitionBadge ?? {
      label: i18n.t(`livery:status.${status}`),
      tone: STATUS_TONES[status],
    }
  );
};

export const formatRate = ({ type, monthlyFeeCents }) =>
  `${i18n.t(`livery:types.${type}`)} · ${formatRand(monthlyFeeCents)}`;
