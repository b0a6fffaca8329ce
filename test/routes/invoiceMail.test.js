import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { INVOICE_MAIL_QUOTA } from '../../server/services/invoiceNotices.js';
import {
  collectStatuses,
  listJobs,
  waitForEmptyQueue,
} from '../support/accounts.js';
import { createBooksApi } from '../support/books.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { extractPdfText } from '../support/pdf.js';
import { listRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createYard } from '../support/yard.js';

const suite = setUpBooksSuite();

const waitUntilMailed = (books, invoice) =>
  waitUntil(
    async () => (await books.getInvoice(invoice)).mailStatus === 'sent',
    {
      timeoutMs: 60_000,
    },
  );

const mailInvoice = async () => {
  const { client, user } = await suite.yard.addLinkedClient();
  const invoice = await suite.books.addSentInvoice({ client });
  await waitUntilMailed(suite.books, invoice);
  const waitForMessage = subject =>
    suite.server.mailbox.waitForMessage({ to: user.email, subject });
  return { invoice, user, waitForMessage };
};

test('sending mails the PDF to the client', async () => {
  const { waitForMessage } = await mailInvoice();
  const { text, attachments } = await waitForMessage(
    'Invoice INV-0001 from Kiepersol Stables',
  );
  assert.match(text, /R1,000 is due by 17 March 2030/);
  assert.equal(attachments[0].filename, 'INV-0001.pdf');
  assert.match(await extractPdfText(attachments[0].content), /Tax Invoice/);
});

test('a replayed send leaves one notice in the inbox of a linked client', async () => {
  const { invoice, user } = await mailInvoice();
  await suite.books.sendDraft(invoice);
  const notices = await listRecords(user, 'notices');
  assert.deepEqual(
    notices.map(({ kind }) => kind),
    ['invoice_sent'],
  );
});

test('no mail is queued for a client without an address', async () => {
  assert.equal((await suite.books.addSentInvoice()).mailStatus, null);
});

test('resending an overdue invoice states its balance', async () => {
  const { invoice, waitForMessage } = await mailInvoice();
  await suite.books.recordPayment(invoice, { amountCents: 400_00 });
  suite.setDate('2030-03-18');
  await suite.books.postAction(invoice, 'resend');
  const { text } = await waitForMessage('Overdue invoice');
  assert.match(text, /R600 was due on 17 March 2030/);
});

test('an invoice is resent at most three times a day', async () => {
  const { invoice } = await mailInvoice();
  assert.deepEqual(
    await collectStatuses(4, () => suite.books.postAction(invoice, 'resend')),
    [200, 200, 200, 403],
  );
});

test('voiding tells the client not to pay', async () => {
  const { invoice, waitForMessage } = await mailInvoice();
  await suite.books.postAction(invoice, 'void');
  assert.match((await waitForMessage('Cancelled invoice')).text, /do not pay/);
});

const startYardWithoutSmtp = async testContext => {
  const server = await startTestServer();
  testContext.after(server.stop);
  const yard = await createYard(server);
  const { client } = await yard.addLinkedClient();
  await server.mailbox.stop();
  return { server, client, books: createBooksApi(yard) };
};

test('an invoice records that its recipient was rejected', async t => {
  const { server, client, books } = await startYardWithoutSmtp(t);
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error('No such user'), { responseCode: 550 })),
  });
  await once(smtpServer.listen(server.mailbox.port, '127.0.0.1'), 'listening');
  t.after(() => new Promise(resolve => smtpServer.close(resolve)));

  const invoice = await books.addSentInvoice({ client });
  await waitForEmptyQueue(server.database, 'mail-invoice');
  assert.equal((await books.getInvoice(invoice)).mailStatus, 'rejected');
});

test('with SMTP down the invoice is issued and its mail goes later', async t => {
  const { server, client, books } = await startYardWithoutSmtp(t);
  const invoice = await books.addSentInvoice({ client });
  await waitUntil(
    async () =>
      (await listJobs(server.database, 'mail-invoice'))[0].state === 'retry',
  );
  assert.equal((await books.getInvoice(invoice)).mailStatus, 'queued');

  const mailbox = await startMailCatcher({ port: server.mailbox.port });
  t.after(mailbox.stop);
  await waitUntilMailed(books, invoice);
  assert.deepEqual(
    mailbox.messages.map(({ to }) => to),
    [client.email],
  );
});

test("an invoice above the manager's daily mail quota is refused", async () => {
  const { books, server, yard } = suite;
  const { client } = await yard.addLinkedClient();
  const draft = await books.addDraft({ client });
  await server.context.rateLimits.consume(
    INVOICE_MAIL_QUOTA,
    yard.manager.id,
    INVOICE_MAIL_QUOTA.limit,
  );

  const { status, body } = await books.sendDraft(draft);

  assert.deepEqual(
    [status, body.error.code],
    [403, 'invoice_mail_limit_reached'],
  );
});
