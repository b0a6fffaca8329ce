import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import {
  createEmail,
  listJobs,
  waitForEmptyQueue,
} from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const buildMessage = overrides => ({
  to: createEmail(),
  subject: 'Invoice',
  text: 'R1,000 is due.',
  ...overrides,
});

const deliverMessage = async overrides => {
  const message = buildMessage(overrides);
  await server.context.mail.enqueue(server.database, message);
  return server.mailbox.waitForMessage({ to: message.to });
};

test('a binary attachment arrives unchanged', async () => {
  const content = Buffer.from([0, 255, 128, 10, 13]);
  const { attachments } = await deliverMessage({
    attachments: [{ filename: 'invoice.pdf', content }],
  });
  assert.deepEqual(attachments[0].content, content);
});

test('a line break in the subject stays text', async () => {
  const { subject, recipients } = await deliverMessage({
    subject: 'Bles\r\nBcc: other@example.test',
  });
  assert.equal(subject, 'Bles Bcc: other@example.test');
  assert.equal(recipients.length, 1);
});

test('a delivered message is removed from the job tables', async () => {
  await deliverMessage();
  await waitForEmptyQueue(server.database, 'send-mail');
  assert.deepEqual(
    await server.database.query('SELECT data FROM pgboss.archive'),
    [],
  );
});

test('a rolled-back transaction sends no mail', async () => {
  const message = buildMessage();
  const result = server.database.runTransaction(async transaction => {
    await server.context.mail.enqueue(transaction, message);
    throw new Error('refused');
  });
  await assert.rejects(result, /refused/);
  await waitForEmptyQueue(server.database, 'send-mail');
  assert.deepEqual(
    server.mailbox.messages.filter(({ to }) => to === message.to),
    [],
  );
});

test('mail queued during an SMTP outage is delivered afterwards', async t => {
  const { context, database, mailbox, stop } = await startTestServer();
  t.after(stop);
  await mailbox.stop();
  const message = buildMessage();
  await context.mail.enqueue(database, message);
  await waitUntil(
    async () => (await listJobs(database, 'send-mail'))[0].state === 'retry',
  );

  const restartedMailbox = await startMailCatcher({ port: mailbox.port });
  t.after(restartedMailbox.stop);
  const { to } = await restartedMailbox.waitForMessage({ timeoutMs: 60_000 });
  assert.equal(to, message.to);
});
