import {
  INITIAL_TRACK_VERSION,
  computeManualFigures,
  isFutureRide,
  isPlausibleSpeed,
  rideType,
} from '@hoofspoor/shared/rides.js';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { computeRideFigures } from '@hoofspoor/shared/track/rideFigures.js';
import {
  MIN_TRIMMED_DURATION_S,
  trimTrack,
} from '@hoofspoor/shared/track/trim.js';
import { z } from 'zod';
import { requireAssignableHorse } from '../access/horses.js';
import { requireSameUser } from '../access/users.js';
import { ApiError, createNotFoundError, parseInput } from '../errors.js';
import {
  findOriginalRideTrack,
  findRideTrack,
  rideTable,
  upsertRideTrack,
} from '../queries/rides.js';
import { trailTable } from '../queries/trails.js';
import { updateChallengeProgress } from '../services/challengeProgress.js';
import { emitTeamUpdate } from '../services/horseEvents.js';
import { emitSharedRideUpdate } from '../services/sharedRideEvents.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

const trackBodySchema = z.object({ track: z.string('required') });

const parseTrack = body => {
  const { track } = parseInput(trackBodySchema, body);
  try {
    return decodeTrack(track);
  } catch (error) {
    throw new ApiError(
      error.code === 'track_too_large' ? 413 : 400,
      error.code,
      error.message,
    );
  }
};

const prepareTrackedFields = body => {
  const figures = computeRideFigures(parseTrack(body));
  if (!isPlausibleSpeed(figures)) {
    throw new ApiError(
      400,
      'implausible_speed',
      `The track averages ${figures.avgSpeedKmh} km/h.`,
    );
  }
  return { ...figures, trackVersion: INITIAL_TRACK_VERSION };
};

const prepareManualFields = ({ context, values }) => {
  if (isFutureRide(values.startedAt, context.now().getTime())) {
    throw new ApiError(400, 'invalid_input', 'startedAt is in the future.', {
      fields: { startedAt: 'future_ride' },
    });
  }
  return { ...computeManualFigures(values), trim: null };
};

/** Stores the track cut to `trim`, and returns the ride fields that change. */
const applyTrim = async (transaction, ride, trim) => {
  const original = await findOriginalRideTrack(transaction, ride.id);
  const track = trimTrack(decodeTrack(original.track), trim);
  const figures = track.segments.length > 0 ? computeRideFigures(track) : null;
  if (!figures || (trim && figures.durationS < MIN_TRIMMED_DURATION_S)) {
    throw new ApiError(
      400,
      'invalid_input',
      `trim keeps less than ${MIN_TRIMMED_DURATION_S} s of the track.`,
      {
        fields: { trim: 'invalid_trim' },
      },
    );
  }
  await upsertRideTrack(
    transaction,
    ride.id,
    encodeTrack(track),
    trim && original.track,
  );
  return { ...figures, trackVersion: ride.trackVersion + 1 };
};

/** Returns null for a deleted or foreign trail, so that the ride is still saved. */
const resolveTrailId = async ({ transaction, context, user, values }) => {
  const trail =
    values.trailId &&
    (await context.records.findRecord(
      transaction,
      user.id,
      trailTable,
      values.trailId,
    ));
  return trail ? trail.id : null;
};

const rideResource = {
  type: rideType,
  table: rideTable,
  immutableFields: ['source', 'trailId'],

  async prepareCreate(request) {
    const { user, values, body } = request;
    await requireAssignableHorse(request, 'addRide');
    const fields =
      values.source === 'manual'
        ? prepareManualFields(request)
        : prepareTrackedFields(body);
    return {
      ...fields,
      userId: user.id,
      trailId: await resolveTrailId(request),
    };
  },

  async afterCreate(request) {
    const { transaction, context, record, body } = request;
    if (record.source !== 'manual') {
      await upsertRideTrack(transaction, record.id, body.track);
    }
    const trimmedFields =
      record.trim && (await applyTrim(transaction, record, record.trim));
    if (trimmedFields) {
      await rideTable.updateRow(transaction, record.id, trimmedFields);
    }
    await updateChallengeProgress(transaction, context, {
      ...record,
      ...trimmedFields,
    });
    await emitTeamUpdate(request);
  },

  async prepareUpdate(request) {
    const { transaction, user, record, changes } = request;
    requireSameUser(user, record.userId);
    await requireAssignableHorse(request, 'addRide');
    if (record.source === 'manual') {
      return prepareManualFields(request);
    }
    if ('trim' in changes) {
      return applyTrim(transaction, record, changes.trim);
    }
    // These derive from the track, so they override any requested change.
    return {
      startedAt: record.startedAt,
      durationS: record.durationS,
      distanceM: record.distanceM,
    };
  },

  async afterUpdate(request) {
    const { transaction, context, record, previous } = request;
    await updateChallengeProgress(transaction, context, record, previous);
    await emitTeamUpdate(request);
    await emitSharedRideUpdate(transaction, context, record.id);
  },

  async prepareDelete({ transaction, context, user, record }) {
    requireSameUser(user, record.userId);
    // Runs before the delete, which cascades to the ride's posts and shares.
    await emitSharedRideUpdate(transaction, context, record.id);
  },

  async afterDelete(request) {
    const { transaction, context, record } = request;
    await updateChallengeProgress(transaction, context, record);
    await emitTeamUpdate(request);
  },
};

export const ridesFeature = {
  resources: [rideResource],
  bodyLimits: { [rideType.path]: '2mb' },
  registerRoutes(router, { database, records }) {
    router.get(
      `${rideType.path}/:id/track`,
      async ({ user, params }, response) => {
        const ride = await records.requireRecord(
          database,
          user.id,
          rideTable,
          parseRecordId(params),
        );
        // The rider's phones need the whole track to change a trim offline.
        const findTrack =
          ride.userId === user.id ? findOriginalRideTrack : findRideTrack;
        const storedTrack = await findTrack(database, ride.id);
        if (!storedTrack) {
          throw createNotFoundError();
        }
        response.json(storedTrack);
      },
    );
  },
};
