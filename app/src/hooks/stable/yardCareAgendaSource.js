import {
  listYardHorseIds,
  YARD_HORSE_TOPICS,
} from '../../store/stable/yardHorses.js';
import { careAgendaSource } from '../health/careAgendaSource.js';
import { defineStableSource } from './useStableAgenda.js';

/** The care that is still due for the horses of one stable. */
export const yardCareAgendaSource = defineStableSource({
  topics: [...careAgendaSource.topics, ...YARD_HORSE_TOPICS],
  async loadItems(options) {
    const horseIds = await listYardHorseIds(options.store, options.stableId);
    const items = await careAgendaSource.loadItems(options);
    return items.filter(
      item => !item.isDone && horseIds.includes(item.horseId),
    );
  },
});
