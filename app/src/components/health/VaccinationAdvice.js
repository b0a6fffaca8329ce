import {
  AHS_RULES,
  getAhsSeason,
  getYear,
  INFLUENZA_RULES,
  isInAhsSeason,
} from '@hoofspoor/shared/health/vaccinations.js';
import { useTranslation } from 'react-i18next';
import { formatDayMonth, formatMonth } from '../../utils/format.js';
import { Banner } from '../index.js';

const RULES_BY_DISEASE = { ahs: AHS_RULES, influenza: INFLUENZA_RULES };

/** Shows the published schedule for `disease`, if there is one, with its source and date. */
export const VaccinationAdvice = ({ disease, date }) => {
  const { t } = useTranslation('health');
  const rules = RULES_BY_DISEASE[disease];
  if (!rules) {
    return null;
  }
  const season = getAhsSeason(getYear(date));
  const isOutOfSeason = disease === 'ahs' && !isInAhsSeason(date);
  const schedule = t(`advice.${disease}`, {
    ...rules,
    seasonStart: formatDayMonth(season.firstDate),
    seasonEnd: formatDayMonth(season.lastDate),
  });
  const citation = t('advice.citation', {
    source: rules.source,
    month: formatMonth(rules.publishedMonth),
  });

  return (
    <Banner
      tone={isOutOfSeason ? 'warning' : 'accent'}
      title={t(isOutOfSeason ? 'advice.outOfSeason' : 'advice.title')}
      message={`${schedule} ${citation}`}
    />
  );
};
