import { summarizeScores } from '@hoofspoor/shared/shows/analytics.js';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format.js';
import { formatScore } from '../../utils/showText.js';
import { ListRow } from '../index.js';

/** Summarises `starts` of one discipline. */
export const ResultGroupRow = ({ starts, ...rowProps }) => {
  const { t } = useTranslation('shows');
  const { bestEntry } = summarizeScores(starts);
  const subtitleParts = [
    t('analytics.starts', { count: starts.length }),
    bestEntry && t('analytics.best', { score: formatScore(bestEntry) }),
  ];
  return <ListRow subtitle={joinDetails(subtitleParts)} {...rowProps} />;
};
