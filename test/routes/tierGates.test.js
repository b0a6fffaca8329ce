import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { FEATURE_TIERS, TIERS } from '@hoofspoor/shared/tiers.js';
import { encodeTrailRoute } from '@hoofspoor/shared/track/trailRoute.js';
import { updateTier } from '../../server/queries/users.js';
import { buildOuting, postOuting } from '../support/outings.js';
import { joinGroup } from '../support/groups.js';
import {
  buildSlotValues,
  createCoachingGroup,
  createGuestBookingValues,
  postSlot,
} from '../support/lessons.js';
import { postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import {
  buildLungeLog,
  buildShowEntry,
  postShowEntry,
} from '../support/training.js';
import { createStraightLine } from '../support/trailFixtures.js';
import { STABLE_VALUES } from '../support/yard.js';

const FROM_BASIC = ['basic', 'premium', 'professional'];
const FROM_PREMIUM = ['premium', 'professional'];

// These use only the phone's own data, so the server has no request to refuse.
const PHONE_ONLY_FEATURES = ['rideAnalysis', 'exercises'];

const buildPost = (typeName, values) => ({
  method: 'post',
  path: `/api/${typeName}`,
  body: { id: randomUUID(), ...values },
});

const prepareStablePost = (typeName, values) => async user => {
  const stable = await postRecord(user, 'stables', STABLE_VALUES);
  return buildPost(typeName, { stableId: stable.id, ...values });
};

/**
 * Rows are `[feature, action, allowedTiers, prepareRequest]`. `prepareRequest`
 * runs while the user is Professional; its request is sent on the tier under test.
 */
const GATES = [
  [
    null,
    'save a lunge log',
    TIERS,
    async user => buildPost('lunge-logs', buildLungeLog(await postHorse(user))),
  ],
  [
    'shows',
    'add a show entry',
    ['professional'],
    async user =>
      buildPost('show-entries', buildShowEntry(await postHorse(user))),
  ],
  [
    'shows',
    'add a show result',
    ['professional'],
    async user => {
      const entry = await postShowEntry(user, await postHorse(user));
      return {
        method: 'patch',
        path: `/api/show-entries/${entry.id}`,
        body: { score: 67.5 },
      };
    },
  ],
  [
    'unlimitedHorses',
    'add a third horse',
    FROM_BASIC,
    async user => {
      await postHorse(user);
      await postHorse(user);
      return buildPost('horses', { name: 'Bles', sex: 'mare' });
    },
  ],
  [
    'health',
    'add a health record',
    FROM_BASIC,
    async user =>
      buildPost('health-records', {
        horseId: (await postHorse(user)).id,
        kind: 'farrier',
        date: '2026-03-14',
      }),
  ],
  [
    'trails',
    'save a trail',
    FROM_BASIC,
    () =>
      buildPost('trails', {
        name: 'Dam loop',
        polyline: encodeTrailRoute([createStraightLine(0, 3000)]),
      }),
  ],
  [
    'outings',
    'plan an outing',
    FROM_BASIC,
    async user => buildPost('outings', buildOuting(await postHorse(user))),
  ],
  [
    'outings',
    'add a packing item',
    FROM_BASIC,
    async user => {
      const outing = await postOuting(user, await postHorse(user));
      return buildPost('packing-items', {
        outingId: outing.id,
        category: 'rider',
        label: 'Gloves',
      });
    },
  ],
  [
    'basicChallenges',
    'enter a group in a Basic challenge',
    FROM_BASIC,
    async user => {
      const group = await postRecord(user, 'groups', {
        name: 'Outriders',
        kind: 'friends',
      });
      return buildPost('challenge-entries', {
        groupId: group.id,
        period: 'weekly',
        metric: 'rides',
      });
    },
  ],
  [
    'achievements',
    'read achievements',
    FROM_BASIC,
    () => ({ method: 'get', path: '/api/achievements' }),
  ],
  [
    'stable',
    'create a stable',
    FROM_PREMIUM,
    () => buildPost('stables', STABLE_VALUES),
  ],
  [
    'stable',
    'add a livery client',
    FROM_PREMIUM,
    prepareStablePost('livery-clients', { name: 'Zoë le Roux' }),
  ],
  [
    'stable',
    'add a feed item',
    FROM_PREMIUM,
    prepareStablePost('feed-items', {
      name: 'Meal',
      packKind: 'bag',
      packKg: 40,
      reorderPackCount: 2,
    }),
  ],
  [
    'stable',
    'add an arena',
    FROM_PREMIUM,
    prepareStablePost('arenas', {
      name: 'Top arena',
      openingTime: '06:00',
      closingTime: '19:00',
    }),
  ],
  [
    'lessonBooking',
    'book a lesson',
    FROM_BASIC,
    async (user, testServer) => {
      const { coach, group } = await createCoachingGroup(testServer);
      await joinGroup(user, group.inviteCode);
      return buildPost('lesson-bookings', {
        slotId: (await postSlot(coach)).id,
        riderId: user.id,
      });
    },
  ],
  [
    'coaching',
    'open a lesson slot',
    ['professional'],
    () => buildPost('lesson-slots', buildSlotValues()),
  ],
  [
    'coaching',
    'add a guest pupil',
    ['professional'],
    () => buildPost('guest-pupils', { name: 'Mia' }),
  ],
  [
    'coaching',
    'book a pupil',
    ['professional'],
    async user =>
      buildPost('lesson-bookings', await createGuestBookingValues(user)),
  ],
  [
    'coaching',
    'complete a lesson',
    ['professional'],
    async user => {
      const slot = await postSlot(user, { dayOffset: -1 });
      return { method: 'post', path: `/api/lesson-slots/${slot.id}/complete` };
    },
  ],
  [
    'coaching',
    'write a lesson report',
    ['professional'],
    async user => {
      const booking = await postRecord(
        user,
        'lesson-bookings',
        await createGuestBookingValues(user),
      );
      return buildPost('lesson-reports', {
        bookingId: booking.id,
        summary: 'Good work.',
      });
    },
  ],
  [
    'stable',
    'add an expense',
    FROM_PREMIUM,
    prepareStablePost('expenses', {
      category: 'feed',
      amountCents: 1200_00,
      date: '2026-03-14',
    }),
  ],
  [
    'stable',
    'run month-end',
    FROM_PREMIUM,
    async user => {
      const stable = await postRecord(user, 'stables', STABLE_VALUES);
      return {
        method: 'post',
        path: `/api/stables/${stable.id}/month-end`,
        body: { month: '2020-01' },
      };
    },
  ],
];

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

for (const [, action, allowedTiers, prepareRequest] of GATES) {
  for (const tier of TIERS) {
    const isAllowed = allowedTiers.includes(tier);

    test(`${tier} ${isAllowed ? 'can' : 'cannot'} ${action}`, async () => {
      const user = await server.createUser({ tier: 'professional' });
      const request = await prepareRequest(user, server);
      await updateTier(server.database, user.id, { tier });

      const { status, body } = await user.api[request.method](
        request.path,
        request.body,
      );

      if (isAllowed) {
        assert.ok(status < 300, JSON.stringify(body));
      } else {
        assert.deepEqual(
          [status, body.error.requiredTier],
          [403, allowedTiers[0]],
        );
      }
    });
  }
}

test('every gated feature has a row in GATES', () => {
  const uncoveredFeatures = Object.keys(FEATURE_TIERS).filter(
    feature => !GATES.some(([gatedFeature]) => gatedFeature === feature),
  );
  assert.deepEqual(uncoveredFeatures, PHONE_ONLY_FEATURES);
});
