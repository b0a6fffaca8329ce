import { COACHES_PATH } from '../../hooks/lessons/useLessons.js';
import { usePrefetchedViews } from '../../hooks/data/useServerView.js';

/** Keeps the open slots cached, so that a rider can book offline. */
export const CoachesPrefetcher = () => {
  usePrefetchedViews([COACHES_PATH]);
  return null;
};
