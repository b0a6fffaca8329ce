import { summarizePlacings } from '@hoofspoor/shared/shows/analytics.js';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow } from '../index.js';

export const PlacingTotalsCard = ({ starts, children }) => {
  const { t } = useTranslation('shows');
  const figures = Object.entries(summarizePlacings(starts)).map(
    ([name, count]) => ({
      label: t(`analytics.totals.${name}`),
      value: String(count),
    }),
  );
  return (
    <Card isDark testID="show-totals">
      {children}
      <FigureRow figures={figures} />
    </Card>
  );
};
