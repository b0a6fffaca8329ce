import { useTranslation } from 'react-i18next';

/** Limits `progress` to 0–1. NaN, as from 0 / 0, counts as 0. */
export const clampProgress = progress =>
  Math.min(1, Math.max(0, progress || 0));

/** Returns the clamped `progress`, and the props that expose it to screen readers. */
export const useProgress = (progress, label) => {
  const { t } = useTranslation();
  const fraction = clampProgress(progress);
  return {
    fraction,
    accessibilityProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label ?? t('labels.progress'),
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(fraction * 100),
    },
  };
};
