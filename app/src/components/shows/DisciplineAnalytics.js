import {
  countClearRounds,
  summarizeScores,
} from '@hoofspoor/shared/shows/analytics.js';
import { hasScores, SCORE_RULES } from '@hoofspoor/shared/shows/scores.js';
import { groups, max } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { formatOrdinal, formatScore } from '../../utils/showText.js';
import { FigureRow, ListGroup } from '../index.js';
import { getDisciplineColor } from './disciplineColors.js';
import { PlacingTotalsCard } from './PlacingTotalsCard.js';
import { ResultChart } from './ResultChart.js';
import { ResultGroupRow } from './ResultGroupRow.js';
import { ShowEntryRow } from './ShowEntryRow.js';

const MIN_PLACING_AXIS_END = 3;

const ScoreFigures = ({ discipline, starts }) => {
  const { t } = useTranslation('shows');
  const { averageScore } = summarizeScores(starts);
  const { clearCount, roundCount } = countClearRounds(starts);
  const figures = [
    roundCount > 0 && {
      label: t('analytics.clearRounds'),
      value: `${Math.round((100 * clearCount) / roundCount)}%`,
      unit: `${clearCount} ${t('ofTotal', { total: roundCount })}`,
    },
    averageScore !== null && {
      label: t('analytics.average'),
      value: formatScore({ discipline, score: averageScore }, 1),
    },
  ];
  return figures.some(Boolean) ? <FigureRow figures={figures} /> : null;
};

const DisciplineCharts = ({ discipline, starts }) => {
  const { t } = useTranslation('shows');
  const color = getDisciplineColor(discipline);
  const lastPlacing = max([
    MIN_PLACING_AXIS_END,
    ...starts.map(entry => entry.placing),
  ]);
  return (
    <>
      {hasScores(discipline) ? (
        <ResultChart
          testID="score-chart"
          title={t(`scores.${discipline}.label`)}
          entries={starts}
          field="score"
          color={color}
          isYInverted={!SCORE_RULES[discipline].isHigherBetter}
          directionLabel={t(`scores.${discipline}.direction`)}
          formatY={score => formatScore({ discipline, score })}
          emptyMessage={t('analytics.noScores')}
        />
      ) : null}
      <ResultChart
        testID="placing-chart"
        title={t('analytics.placings')}
        entries={starts}
        field="placing"
        color={color}
        isYInverted
        yDomain={[1, lastPlacing]}
        yTicks={[1, Math.round((1 + lastPlacing) / 2), lastPlacing]}
        directionLabel={t('analytics.placingDirection')}
        formatY={formatOrdinal}
        formatYTick={formatOrdinal}
        emptyMessage={t('analytics.noPlacings')}
      />
    </>
  );
};

export const DisciplineAnalytics = ({
  discipline,
  starts,
  allTimeBest,
  onSelectHorse,
}) => {
  const { t } = useTranslation('shows');
  const { horses, horsesById } = useHorses();
  const { bestEntry } = summarizeScores(starts);
  const horseGroups = groups(starts, entry => entry.horseId);
  // The horse filter, which clears a selection, is hidden for a single horse.
  const canSelectHorse = horseId =>
    horses.length > 1 && horsesById.has(horseId);

  return (
    <>
      <PlacingTotalsCard starts={starts}>
        <ScoreFigures discipline={discipline} starts={starts} />
      </PlacingTotalsCard>
      <DisciplineCharts discipline={discipline} starts={starts} />
      {allTimeBest ? (
        <ListGroup title={t('analytics.bests')}>
          <ShowEntryRow
            entry={allTimeBest}
            title={t('analytics.allTimeBest', {
              className: allTimeBest.className,
            })}
          />
          {bestEntry && bestEntry.id !== allTimeBest.id ? (
            <ShowEntryRow
              entry={bestEntry}
              title={t('analytics.periodBest', {
                className: bestEntry.className,
              })}
            />
          ) : null}
        </ListGroup>
      ) : null}
      {horseGroups.length > 1 ? (
        <ListGroup title={t('analytics.byHorse')}>
          {horseGroups.map(([horseId, horseStarts]) => (
            <ResultGroupRow
              key={String(horseId)}
              title={
                horsesById.get(horseId)?.name ?? t('analytics.formerHorse')
              }
              starts={horseStarts}
              onPress={
                canSelectHorse(horseId)
                  ? () => onSelectHorse(horseId)
                  : undefined
              }
            />
          ))}
        </ListGroup>
      ) : null}
    </>
  );
};
