import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { WRITE_HEADERS } from '@hoofspoor/shared/recordType.js';
import {
  createTestGroup,
  getMemberPath,
  joinGroup,
} from '../support/groups.js';
import {
  createSharedHorse,
  listNoticeKinds,
  revokeShare,
  shareHorse,
} from '../support/horseShares.js';
import { listRecords, postHorse, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

const NOTE_BODY = 'Stiff on the left rein.';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const postNote = (user, values) =>
  postRecord(user, 'notes', { body: NOTE_BODY, ...values });

const sendNote = (user, values, options) =>
  user.api.post(
    '/api/notes',
    { id: randomUUID(), body: NOTE_BODY, ...values },
    options,
  );

const listNoteBodies = async user =>
  (await listRecords(user, 'notes')).map(note => note.body);

const postGroup = user =>
  postRecord(user, 'groups', { name: 'Sunday hacks', kind: 'friends' });

const createSharedNote = async () => {
  const { owner, member, horse, share } = await createSharedHorse(server);
  const note = await postNote(owner, { sharedUserIds: [member.id] });
  const notePath = `/api/notes/${note.id}`;
  return { author: owner, reader: member, horse, share, notePath };
};

test('a note about a horse is hidden from its team', async () => {
  const { owner, member, horse } = await createSharedHorse(server);

  await postNote(member, { horseId: horse.id });

  assert.deepEqual(await listNoteBodies(owner), []);
});

test('a chosen person can read the note', async () => {
  const { reader } = await createSharedNote();

  assert.deepEqual(await listNoteBodies(reader), [NOTE_BODY]);
});

test('a recipient is notified when the note is shared, not when it is edited', async () => {
  const { author, reader, notePath } = await createSharedNote();

  await author.api.patch(notePath, { body: 'Better today.' });

  assert.deepEqual(await listNoticeKinds(reader), ['note_shared']);
});

test('a recipient cannot edit the note', async () => {
  const { reader, notePath } = await createSharedNote();

  assert.equal((await reader.api.patch(notePath, { body: 'x' })).status, 403);
});

test('a recipient cannot delete the note', async () => {
  const { reader, notePath } = await createSharedNote();

  assert.equal((await reader.api.delete(notePath)).status, 403);
});

test('a recipient does not see the other recipients', async () => {
  const { author, reader, horse, notePath } = await createSharedNote();
  const otherReader = await server.createUser();
  await shareHorse(author, horse, otherReader);
  await author.api.patch(notePath, {
    sharedUserIds: [reader.id, otherReader.id],
    sharedGroupIds: [(await postGroup(author)).id],
  });

  const { record } = (await otherReader.api.get(notePath)).body;

  assert.deepEqual(record.sharedUserIds, [otherReader.id]);
  assert.equal(record.sharedUsers.length, 1);
  assert.deepEqual(record.sharedGroupIds, []);
});

test('unsharing removes the note from the recipient', async () => {
  const { author, reader, notePath } = await createSharedNote();

  await author.api.patch(notePath, { sharedUserIds: [] });

  assert.deepEqual(await listNoteBodies(reader), []);
});

test('a recipient who leaves a note removes it only for themselves', async () => {
  const { author, reader, notePath } = await createSharedNote();

  await reader.api.post(`${notePath}/leave`);

  assert.deepEqual(await listNoteBodies(reader), []);
  assert.deepEqual(await listNoteBodies(author), [NOTE_BODY]);
});

test('a note stays editable after its author loses the horse and the contact', async () => {
  const { owner, member, horse, share } = await createSharedHorse(server);
  const note = await postNote(member, {
    horseId: horse.id,
    sharedUserIds: [owner.id],
  });
  await revokeShare(owner, share);

  await member.api.patch(`/api/notes/${note.id}`, { body: 'Edited' });

  assert.deepEqual(await listNoteBodies(member), ['Edited']);
});

test('a member who joins later can read a note shared with the group', async () => {
  const { admin, group } = await createTestGroup(server);
  await postNote(admin, { sharedGroupIds: [group.id] });
  const reader = await server.createUser();

  await joinGroup(reader, group.inviteCode);

  assert.deepEqual(await listNoteBodies(reader), [NOTE_BODY]);
});

test('a note is unshared from a group that its author leaves', async () => {
  const {
    admin: reader,
    member: author,
    group,
  } = await createTestGroup(server);
  await postNote(author, { sharedGroupIds: [group.id] });

  await author.api.delete(await getMemberPath(author, group));

  assert.deepEqual(await listNoteBodies(reader), []);
});

test('a note cannot be shared with an unrelated user', async () => {
  const unrelatedUser = await server.createUser();

  const { body } = await sendNote(await server.createUser(), {
    sharedUserIds: [unrelatedUser.id],
  });

  assert.equal(body.error.code, 'contact_not_found');
});

test('a note cannot be shared with a group of other users', async () => {
  const group = await postGroup(await server.createUser());

  const { body } = await sendNote(await server.createUser(), {
    sharedGroupIds: [group.id],
  });

  assert.equal(body.error.code, 'group_not_found');
});

test('a note cannot refer to the horse of another user', async () => {
  const horse = await postHorse(await server.createUser());

  const { body } = await sendNote(await server.createUser(), {
    horseId: horse.id,
  });

  assert.equal(body.error.code, 'horse_not_found');
});

test('a queued note is dated when it was written', async () => {
  const headers = { [WRITE_HEADERS.ageMs]: String(3 * DAY_MS) };

  const { body } = await sendNote(await server.createUser(), {}, { headers });

  const ageMs = Date.now() - Date.parse(body.record.createdAt);
  assert.equal(Math.round(ageMs / DAY_MS), 3);
});

test('the id of a deleted recipient is removed from the note', async () => {
  const { author, reader } = await createSharedNote();

  await server.database.query('DELETE FROM users WHERE id = $1', [reader.id]);

  const row = await server.database.queryOne(
    'SELECT shared_user_ids FROM notes WHERE owner_id = $1',
    [author.id],
  );
  assert.deepEqual(row.sharedUserIds, []);
});
