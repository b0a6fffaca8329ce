import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { computeTrailFigures, trailType } from '@hoofspoor/shared/trails.js';
import { CodedError } from '../../utils/errors.js';
import { useRecordActions } from '../data/useRecordActions.js';

/** The returned function rejects with an error `code` if `route` cannot be a trail. */
export const useCreateTrail = () => {
  const { createRecord } = useRecordActions(trailType);

  return async ({ name, route }) => {
    const polyline = encodeTrailRoute(route);
    const { data, error } = trailType.schema.safeParse({ name, polyline });
    if (error) {
      throw new CodedError(error.issues[0].message);
    }
    return createRecord(data, { localFields: computeTrailFigures(polyline) });
  };
};
