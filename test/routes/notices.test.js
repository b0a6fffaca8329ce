import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  MAX_MAILED_NOTICES_PER_DAY,
  notifyUser,
  notifyUsers,
} from '../../server/services/notices.js';
import { waitForEmptyQueue } from '../support/accounts.js';
import { listRecords } from '../support/records.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

const MAIL = { subject: 'Lesson booked', text: 'Saturday at 09:00.' };

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const sendNotice = async (user, options) => {
  await server.database.runTransaction(transaction =>
    notifyUser(transaction, server.context, {
      userId: user.id,
      kind: 'note_shared',
      ...options,
    }),
  );
  const [notice] = await listRecords(user, 'notices');
  return notice;
};

test('a notice emits inbox:new', async testContext => {
  const user = await server.createUser();
  const socket = await connectSocket(testContext, server.url, user.token);
  const payload = waitForEvent(socket, 'inbox:new');

  await sendNotice(user);

  assert.deepEqual(await payload, {});
});

test('a notice with mail is sent to a verified address', async () => {
  const user = await server.createUser();

  await sendNotice(user, { mail: MAIL });

  const mail = await server.mailbox.waitForMessage({ to: user.email });
  assert.equal(mail.subject, MAIL.subject);
});

test('a notice is not mailed to an unverified address', async () => {
  const user = await server.createUser({ isEmailVerified: false });

  await sendNotice(user, { mail: MAIL });
  await waitForEmptyQueue(server.database, 'send-mail');

  assert.deepEqual(
    server.mailbox.messages.filter(mail => mail.to === user.email),
    [],
  );
});

test('a notice can be marked read', async () => {
  const user = await server.createUser();
  const notice = await sendNotice(user);

  const { body } = await user.api.post(`/api/notices/${notice.id}/read`);

  assert.deepEqual([notice.isRead, body.record.isRead], [false, true]);
});

test('a notice is not visible to its actor', async () => {
  const actor = await server.createUser();
  const { id } = await sendNotice(await server.createUser(), {
    actorId: actor.id,
  });

  assert.equal((await actor.api.get(`/api/notices/${id}`)).status, 404);
});

test('a notice is deleted with its actor', async () => {
  const user = await server.createUser();
  const actor = await server.createUser();
  await sendNotice(user, { actorId: actor.id });

  await server.database.query('DELETE FROM users WHERE id = $1', [actor.id]);

  assert.deepEqual(await listRecords(user, 'notices'), []);
});

test('a notice can be stored as already read', async () => {
  const notice = await sendNotice(await server.createUser(), { isRead: true });

  assert.equal(notice.isRead, true);
});

const createRecipientAtMailLimit = async () => {
  const user = await server.createUser();
  const actor = await server.createUser();
  const notice = { userId: user.id, actorId: actor.id, kind: 'note_shared' };
  await notifyUsers(
    server.database,
    server.context,
    Array(MAX_MAILED_NOTICES_PER_DAY).fill(notice),
  );
  return { user, actor };
};

const countDeliveredMails = async user => {
  await waitForEmptyQueue(server.database, 'send-mail');
  return server.mailbox.messages.filter(mail => mail.to === user.email).length;
};

test("a notice above its actor's daily limit is not mailed", async () => {
  const { user, actor } = await createRecipientAtMailLimit();

  await sendNotice(user, { actorId: actor.id, mail: MAIL });

  assert.equal(await countDeliveredMails(user), 0);
});

test("one actor's daily limit does not stop another's mail", async () => {
  const { user } = await createRecipientAtMailLimit();

  await sendNotice(user, {
    actorId: (await server.createUser()).id,
    mail: MAIL,
  });

  assert.equal(await countDeliveredMails(user), 1);
});
