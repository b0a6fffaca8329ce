import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { FEED_PAGE_SIZE } from '@hoofspoor/shared/feed.js';
import {
  createTestGroup,
  listFeedPosts,
  postStraightRide,
} from '../support/groups.js';
import { postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const requestShare = (user, group, ride) =>
  user.api.post('/api/feed-posts', {
    id: randomUUID(),
    groupId: group.id,
    rideId: ride.id,
  });

/** A group in whose feed `member` has shared a ride. */
const createGroupWithPost = async () => {
  const { admin, member, group } = await createTestGroup(server);
  const ride = await postStraightRide(member);
  const post = (await requestShare(member, group, ride)).body.record;
  return { admin, member, group, ride, post };
};

const shareManualRide = async (user, group, horse) => {
  const ride = await postRecord(user, 'rides', {
    horseId: horse.id,
    startedAt: '2025-03-01T06:00:00Z',
    durationS: 600,
  });
  return (await requestShare(user, group, ride)).body.record;
};

test('a shared ride appears in the feed', async () => {
  const { admin, group, ride } = await createGroupWithPost();
  const [post] = await listFeedPosts(admin, group);
  assert.deepEqual(
    [post.authorName, post.ride.horseName, post.ride.distanceM],
    ['Lerato Mokoena', 'Storm', ride.distanceM],
  );
});

test('a non-member cannot read the feed', async () => {
  const { group } = await createGroupWithPost();
  const { api } = await server.createUser();
  assert.equal((await api.get(`/api/groups/${group.id}/feed`)).status, 404);
});

test('a non-member cannot post to the feed', async () => {
  const { group } = await createTestGroup(server);
  const user = await server.createUser();
  const { body } = await requestShare(
    user,
    group,
    await postStraightRide(user),
  );
  assert.equal(body.error.code, 'group_not_found');
});

test('a member cannot share another rider’s ride', async () => {
  const { admin, group, ride } = await createGroupWithPost();
  assert.equal((await requestShare(admin, group, ride)).status, 404);
});

test('concurrent shares of one ride succeed and leave one post', async () => {
  const { member, group, ride } = await createGroupWithPost();
  const responses = await Promise.all([
    requestShare(member, group, ride),
    requestShare(member, group, ride),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [201, 201],
  );
  assert.equal((await listFeedPosts(member, group)).length, 1);
});

const POST_REMOVALS = {
  'the author unshares it': ({ member, post }) =>
    member.api.delete(`/api/feed-posts/${post.id}`),
  'its ride is deleted': ({ member, ride }) =>
    member.api.delete(`/api/rides/${ride.id}`),
  'the author leaves the group': ({ member, group }) =>
    member.api.post(`/api/groups/${group.id}/leave`),
  'an admin removes it': ({ admin, group, post }) =>
    admin.api.delete(`/api/groups/${group.id}/feed/${post.id}`),
};

for (const [cause, removePost] of Object.entries(POST_REMOVALS)) {
  test(`a post leaves the feed when ${cause}`, async () => {
    const fixture = await createGroupWithPost();
    await removePost(fixture);
    assert.deepEqual(await listFeedPosts(fixture.admin, fixture.group), []);
  });
}

test('an ordinary member cannot moderate the feed', async () => {
  const { member, group, post } = await createGroupWithPost();
  const { status } = await member.api.delete(
    `/api/groups/${group.id}/feed/${post.id}`,
  );
  assert.equal(status, 403);
});

test('an admin of another group cannot remove a post', async () => {
  const { member, group, post } = await createGroupWithPost();
  const other = await createTestGroup(server);
  await other.admin.api.delete(`/api/groups/${other.group.id}/feed/${post.id}`);
  assert.equal((await listFeedPosts(member, group)).length, 1);
});

test('a new post between two page requests causes no duplicate or gap', async () => {
  const { member, group } = await createTestGroup(server);
  const horse = await postHorse(member);
  const expectedIds = [];
  while (expectedIds.length < FEED_PAGE_SIZE + 2) {
    expectedIds.unshift((await shareManualRide(member, group, horse)).id);
  }
  const path = `/api/groups/${group.id}/feed`;

  const { body: firstPage } = await member.api.get(path);
  await shareManualRide(member, group, horse);
  const { body: lastPage } = await member.api.get(
    `${path}?cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.posts, ...lastPage.posts].map(post => post.id),
    expectedIds,
  );
  assert.equal(lastPage.nextCursor, null);
});

test('a malformed cursor is refused', async () => {
  const { member, group } = await createTestGroup(server);
  const { status } = await member.api.get(
    `/api/groups/${group.id}/feed?cursor=abc`,
  );
  assert.equal(status, 400);
});

const createGroupWithNote = async () => {
  const { admin, member, group } = await createTestGroup(server);
  const note = await postRecord(member, 'notes', {
    body: 'The bottom gate sticks.',
    sharedGroupIds: [group.id],
  });
  return { admin, member, group, notePath: `/api/notes/${note.id}` };
};

test('a note shared to a group appears in its feed', async () => {
  const { admin, group } = await createGroupWithNote();
  const [post] = await listFeedPosts(admin, group);
  assert.equal(post.note.body, 'The bottom gate sticks.');
});

test('unsharing a note removes its post', async () => {
  const { admin, member, group, notePath } = await createGroupWithNote();
  await member.api.patch(notePath, { sharedGroupIds: [] });
  assert.deepEqual(await listFeedPosts(admin, group), []);
});

test('removing a note’s post also unshares the note', async () => {
  const { admin, group, notePath } = await createGroupWithNote();
  const [post] = await listFeedPosts(admin, group);
  await admin.api.delete(`/api/groups/${group.id}/feed/${post.id}`);
  assert.equal((await admin.api.get(notePath)).status, 404);
});

test('deleting a group keeps the notes that were shared to it', async () => {
  const { admin, member, group, notePath } = await createGroupWithNote();
  await admin.api.delete(`/api/groups/${group.id}`);
  assert.deepEqual(
    (await member.api.get(notePath)).body.record.sharedGroupIds,
    [],
  );
});

const createGroupWithMedal = async () => {
  const { admin, member, group } = await createTestGroup(server);
  await postRecord(member, 'rides', {
    horseId: (await postHorse(member)).id,
    startedAt: new Date().toISOString(),
    durationS: 5400,
    distanceM: 21_000,
  });
  const [medal] = (await member.api.get('/api/medals')).body.records;
  const postValues = { id: randomUUID(), groupId: group.id, medalId: medal.id };
  return { admin, member, group, postValues };
};

test('a shared medal appears in the feed', async () => {
  const { admin, member, group, postValues } = await createGroupWithMedal();
  await member.api.post('/api/feed-posts', postValues);
  const [post] = await listFeedPosts(admin, group);
  assert.equal(post.medal.id, postValues.medalId);
});

test('a member cannot share another member’s medal', async () => {
  const { admin, postValues } = await createGroupWithMedal();
  assert.equal(
    (await admin.api.post('/api/feed-posts', postValues)).status,
    404,
  );
});
