import { rollups } from 'd3-array';
import { kindColors } from '../constants/theme.js';

/** Returns the `dotsByDate` of WeekdaySelector for the `items` of useAgenda. */
export const groupColorsByDate = items =>
  Object.fromEntries(
    rollups(
      items,
      dayItems => dayItems.map(item => kindColors[item.kind]),
      item => item.date,
    ),
  );
