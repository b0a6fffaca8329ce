import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import {
  getBoardPath,
  listStandardChallenges,
} from '@hoofspoor/shared/challenges.js';
import { deleteOrphanedChallenges } from '../../server/queries/challenges.js';
import {
  buildChallengeValues,
  joinBoard,
  listMedalLevels,
  postChallenge,
  postChallengeEntry,
  postCurrentRide,
  postDistanceRide,
} from '../support/challenges.js';
import { getRelativeDate } from '../support/dates.js';
import {
  createTestGroup,
  getMemberPath,
  joinGroup,
} from '../support/groups.js';
import { listRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server, admin, member, group;
before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ admin, member, group } = await createTestGroup(server));
});
after(() => server.stop());

const requestChallenge = (user, values) =>
  user.api.post('/api/challenges', {
    id: randomUUID(),
    ...buildChallengeValues(group, values),
  });

const requestEntry = (user, metric) =>
  user.api.post('/api/challenge-entries', {
    id: randomUUID(),
    groupId: group.id,
    period: 'weekly',
    metric,
  });

const requestBoard = (user, startDate = getRelativeDate(0)) =>
  user.api.get(
    getBoardPath(group.id, { period: 'weekly', metric: 'distance', startDate }),
  );

describe("a group's own challenge", () => {
  test('reaches its members', async () => {
    const { id } = await postChallenge(admin, group);
    assert.deepEqual(
      (await listRecords(member, 'challenges')).map(challenge => challenge.id),
      [id],
    );
  });

  test('cannot be written by an ordinary member', async () => {
    const path = `/api/challenges/${(await postChallenge(admin, group)).id}`;
    const responses = [
      await requestChallenge(member),
      await member.api.patch(path, { title: 'Mine' }),
      await member.api.delete(path),
    ];
    assert.deepEqual(
      responses.map(response => response.status),
      [403, 403, 403],
    );
  });

  test('cannot take the id of a standard challenge', async () => {
    const [{ id }] = listStandardChallenges(getRelativeDate(14));
    const { body } = await requestChallenge(admin, { id });
    assert.deepEqual(body.error.fields, { id: 'invalid_choice' });
  });

  test('cannot start far in the past', async () => {
    const { body } = await requestChallenge(admin, {
      startDate: getRelativeDate(-100),
    });
    assert.deepEqual(body.error.fields, { startDate: 'invalid_date' });
  });

  test('cannot be deleted after it ends', async () => {
    const { id } = await postChallenge(admin, group, {
      startDate: getRelativeDate(-7),
    });
    const { body } = await admin.api.delete(`/api/challenges/${id}`);
    assert.equal(body.error.code, 'challenge_ended');
  });

  test('awards a ride saved after it was created', async () => {
    await postChallenge(admin, group);
    await postCurrentRide(member, 11);
    assert.deepEqual(await listMedalLevels(member), ['silver']);
  });

  test('awards a ride saved before it was created', async () => {
    await postCurrentRide(member, 11);
    await postChallenge(admin, group);
    assert.deepEqual(await listMedalLevels(member), ['silver']);
  });

  test("awards a new member's earlier ride", async () => {
    const newMember = await server.createUser();
    await postChallenge(admin, group);
    await postCurrentRide(newMember, 6);
    await joinGroup(newMember, group.inviteCode);
    assert.deepEqual(await listMedalLevels(newMember), ['bronze']);
  });

  test('recomputes medals when its thresholds change', async () => {
    const { id } = await postChallenge(admin, group);
    await postCurrentRide(member, 11);
    await admin.api.patch(`/api/challenges/${id}`, {
      thresholds: { bronze: 2, silver: 4, gold: 8, platinum: 16 },
    });
    assert.deepEqual(await listMedalLevels(member), ['gold']);
  });

  test('leaves its medals when the group is deleted', async () => {
    await postChallenge(admin, group);
    await postCurrentRide(member, 11);
    await admin.api.delete(`/api/groups/${group.id}`);
    await deleteOrphanedChallenges(server.database);
    assert.deepEqual(await listMedalLevels(member), ['silver']);
  });

  test("removes a former member's medal when its ride is deleted", async () => {
    await postChallenge(admin, group);
    const ride = await postCurrentRide(member, 11);
    await member.api.delete(await getMemberPath(member, group));
    await member.api.delete(`/api/rides/${ride.id}`);
    assert.deepEqual(await listMedalLevels(member), []);
  });
});

describe('joining a standard challenge as a group', () => {
  test('requires an admin', async () => {
    assert.equal((await requestEntry(member, 'distance')).status, 403);
  });

  test('requires Basic for a Basic challenge', async () => {
    assert.equal(
      (await requestEntry(admin, 'rides')).body.error.requiredTier,
      'basic',
    );
  });

  test('is refused the second time', async () => {
    await requestEntry(admin, 'distance');
    assert.equal(
      (await requestEntry(admin, 'distance')).body.error.code,
      'challenge_already_joined',
    );
  });
});

describe('the board', () => {
  let entry;
  beforeEach(async () => {
    entry = await postChallengeEntry(admin, group);
    await joinBoard(admin, group);
    await postCurrentRide(admin, 8);
  });

  test("ranks members by this week's total", async () => {
    await joinBoard(member, group);
    await postCurrentRide(member, 12.5);
    await postDistanceRide(admin, 40);
    assert.deepEqual((await requestBoard(member)).body, {
      total: 20.5,
      rows: [
        {
          userId: member.id,
          displayName: 'Lerato Mokoena',
          total: 12.5,
          rank: 1,
        },
        { userId: admin.id, displayName: 'Sipho Dlamini', total: 8, rank: 2 },
      ],
    });
  });

  test('gives equal totals the same rank', async () => {
    await joinBoard(member, group);
    await postCurrentRide(member, 8);
    const { rows } = (await requestBoard(member)).body;
    assert.deepEqual(
      rows.map(row => row.rank),
      [1, 1],
    );
  });

  test('omits a member who did not opt in from the rows and the total', async () => {
    await postCurrentRide(member, 12.5);
    const { total, rows } = (await requestBoard(admin)).body;
    assert.deepEqual([total, rows.map(row => row.userId)], [8, [admin.id]]);
  });

  test('is not found by a user outside the group', async () => {
    assert.equal((await requestBoard(await server.createUser())).status, 404);
  });

  test('is not found for a week before the group joined', async () => {
    assert.equal((await requestBoard(member, getRelativeDate(-7))).status, 404);
  });

  test('is not found after the group withdraws', async () => {
    await admin.api.delete(`/api/challenge-entries/${entry.id}`);
    assert.equal((await requestBoard(member)).status, 404);
  });
});
