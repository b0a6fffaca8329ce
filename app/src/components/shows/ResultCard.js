import { useTranslation } from 'react-i18next';
import {
  formatEntryTitle,
  formatOrdinal,
  formatScore,
} from '../../utils/showText.js';
import { AppText, Card, FigureRow } from '../index.js';

export const ResultCard = ({ entry }) => {
  const { t } = useTranslation('shows');
  const { discipline, result, score, placing, starterCount } = entry;
  const figures = [
    score !== null && {
      label: t(`scores.${discipline}.label`),
      value: formatScore(entry),
    },
    placing !== null && {
      label: t('placing'),
      value: formatOrdinal(placing),
      unit: starterCount && t('ofTotal', { total: starterCount }),
    },
    score === null &&
      placing === null && { label: t('result'), value: t(`results.${result}`) },
  ];
  return (
    <Card isDark isHero testID="show-result">
      <AppText variant="cardTitle">{formatEntryTitle(entry)}</AppText>
      <FigureRow size="regular" figures={figures} />
    </Card>
  );
};
