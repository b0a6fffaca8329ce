import { ACHIEVEMENTS_PATH } from '@hoofspoor/shared/achievements.js';
import {
  boardQuerySchema,
  challengeEntryType,
  challengeType,
  getPeriodBounds,
  getStandardChallenge,
  isStandardChallengeId,
} from '@hoofspoor/shared/challenges.js';
import { countDaysBetween, toSastDate } from '@hoofspoor/shared/dates.js';
import { medalType } from '@hoofspoor/shared/medals.js';
import { requireGroupAdmin, requireGroupMember } from '../access/groups.js';
import { requireFeature } from '../access/users.js';
import { ApiError, createNotFoundError, parseInput } from '../errors.js';
import {
  challengeEntryTable,
  challengeTable,
  deleteOrphanedChallenges,
  hasGroupChallenge,
} from '../queries/challenges.js';
import { medalTable } from '../queries/medals.js';
import { getLifetimeTotals } from '../queries/rideTotals.js';
import { loadBoard } from '../services/challengeProgress.js';
import { emitGroupUpdate } from '../services/groups.js';
import { updateChallengeMedals } from '../services/medals.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

// Covers next month's challenge, and last month's that was queued offline.
const MAX_START_OFFSET_DAYS = 62;

const validateNewChallenge = ({ id, startDate }, now) => {
  if (isStandardChallengeId(id)) {
    throw new ApiError(400, 'invalid_input', 'Version 5 UUIDs are reserved.', {
      fields: { id: 'invalid_choice' },
    });
  }
  const offsetDays = countDaysBetween(toSastDate(now), startDate);
  if (Math.abs(offsetDays) > MAX_START_OFFSET_DAYS) {
    throw new ApiError(
      400,
      'invalid_input',
      `startDate is more than ${MAX_START_OFFSET_DAYS} days from today.`,
      { fields: { startDate: 'invalid_date' } },
    );
  }
};

/** An ended challenge is frozen, because a change would take members' medals away. */
const requireEditableChallenge = async request => {
  const { context, record } = request;
  await requireGroupAdmin(request, record.groupId);
  if (new Date(record.endsAt) <= context.now()) {
    throw new ApiError(
      409,
      'challenge_ended',
      `The challenge ended at ${record.endsAt}.`,
    );
  }
};

const publishChallenge = async request => {
  const { transaction, context, record } = request;
  await updateChallengeMedals(transaction, context, record);
  emitGroupUpdate(request);
};

const challengeResource = {
  type: challengeType,
  table: challengeTable,
  immutableFields: ['groupId', 'period', 'metric', 'startDate'],

  async prepareCreate(request) {
    const { context, id, values } = request;
    await requireGroupAdmin(request, values.groupId);
    const bounds = getPeriodBounds(values.period, values.startDate);
    validateNewChallenge({ id, ...bounds }, context.now());
    return bounds;
  },
  afterCreate: publishChallenge,

  prepareUpdate: requireEditableChallenge,
  afterUpdate: publishChallenge,

  prepareDelete: requireEditableChallenge,
  afterDelete: emitGroupUpdate,
};

const challengeEntryResource = {
  type: challengeEntryType,
  table: challengeEntryTable,

  async prepareCreate(request) {
    const { context, user, values } = request;
    await requireGroupAdmin(request, values.groupId);
    const challenge = getStandardChallenge(values, toSastDate(context.now()));
    if (challenge.tierRequired !== 'free') {
      requireFeature(user, 'basicChallenges');
    }
  },
  afterCreate: emitGroupUpdate,

  prepareDelete: request => requireGroupAdmin(request, request.record.groupId),
  afterDelete: emitGroupUpdate,
};

export const challengesFeature = {
  resources: [
    challengeResource,
    challengeEntryResource,
    { type: medalType, table: medalTable },
  ],
  constraintErrors: { challenge_entries_unique: 'challenge_already_joined' },
  jobs: [
    {
      name: 'delete-orphaned-challenges',
      cron: '41 3 * * *',
      run: ({ database }) => deleteOrphanedChallenges(database),
    },
  ],

  registerRoutes(router, context) {
    const { database } = context;

    router.get(
      '/api/groups/:id/board',
      async ({ user, params, query }, response) => {
        const groupId = parseRecordId(params);
        await requireGroupMember({ context, user }, groupId);
        const { period, metric, date } = parseInput(boardQuerySchema, query);
        const challenge = { period, metric, ...getPeriodBounds(period, date) };
        if (!(await hasGroupChallenge(database, groupId, challenge))) {
          throw createNotFoundError();
        }
        response.json(await loadBoard(database, groupId, challenge));
      },
    );

    router.get(ACHIEVEMENTS_PATH, async ({ user }, response) => {
      requireFeature(user, 'achievements');
      response.json({ totals: await getLifetimeTotals(database, user.id) });
    });
  },
};
