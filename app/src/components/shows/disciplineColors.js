import { DISCIPLINES } from '@hoofspoor/shared/shows/entries.js';
import { seriesColors } from '../../constants/theme.js';

export const getDisciplineColor = discipline =>
  seriesColors[DISCIPLINES.indexOf(discipline)];
