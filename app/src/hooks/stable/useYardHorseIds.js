import {
  listYardHorseIds,
  YARD_HORSE_TOPICS,
} from '../../store/stable/yardHorses.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

const NO_IDS = [];

export const useYardHorseIds = stableId =>
  useStoreQuery({
    key: ['yardHorseIds', stableId],
    topics: YARD_HORSE_TOPICS,
    load: store => listYardHorseIds(store, stableId),
  }).data ?? NO_IDS;
