import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, sort } from 'd3-array';
import { buildLine, createBooksApi } from '../support/books.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { assertRefused, attemptCreate } from '../support/records.js';
import { createYard } from '../support/yard.js';
import { TODAY } from '../support/yardSuite.js';

const suite = setUpBooksSuite();

const patchInvoice = ({ id }, values) =>
  suite.yard.manager.api.patch(`/api/invoices/${id}`, values);

const deleteRecord = (typeName, id) =>
  suite.yard.manager.api.delete(`/api/${typeName}/${id}`);

const listNumbers = async () =>
  sort((await suite.books.listInvoices()).map(invoice => invoice.number));

test('the server computes the total from typed lines', async () => {
  const draft = await suite.books.addDraft({
    lines: [buildLine({ quantity: '1,5', unitCents: 'R1 000,50' })],
    totalCents: 1,
  });
  assert.equal(draft.totalCents, 1500_75);
});

test('editing the lines of a draft updates its total', async () => {
  const { body } = await patchInvoice(await suite.books.addDraft(), {
    lines: [buildLine(), buildLine({ unitCents: -50_00 })],
  });
  assert.equal(body.record.totalCents, 450_00);
});

test('a negative total is refused', async () => {
  const { body } = await patchInvoice(await suite.books.addDraft(), {
    lines: [buildLine({ unitCents: -1 })],
  });
  assert.deepEqual(body.error.fields, { lines: 'negative_total' });
});

test('sending sets the number, dates and VAT', async () => {
  const { number, issueDate, dueDate, vatCents } =
    await suite.books.addSentInvoice();
  assert.deepEqual(
    { number, issueDate, dueDate, vatCents },
    { number: 1, issueDate: TODAY, dueDate: '2030-03-17', vatCents: 130_43 },
  );
});

test('a replayed send keeps the number and issue date', async () => {
  const invoice = await suite.books.addSentInvoice();
  suite.setDate('2030-03-11');
  const { body } = await suite.books.sendDraft(invoice);
  assert.deepEqual(body.record, invoice);
});

test('concurrent single and bulk sends number without gaps or repeats', async () => {
  const { addDraft, sendDraft, sendDrafts } = suite.books;
  const drafts = await Promise.all(range(20).map(() => addDraft()));
  const responses = await Promise.all([
    ...drafts.slice(0, 8).map(sendDraft),
    sendDrafts(drafts.slice(5)),
    sendDrafts(drafts.slice(10).reverse()),
    ...drafts.slice(8).map(sendDraft),
  ]);
  assert.deepEqual(
    responses.filter(({ status }) => status !== 200),
    [],
  );
  assert.deepEqual(await listNumbers(), range(1, 21));
});

test('a bulk send that fails part-way uses no number', async () => {
  const { addDraft, sendDraft, sendDrafts } = suite.books;
  const validDraft = await addDraft({
    client: await suite.yard.addClient({ name: 'André' }),
  });
  const invalidDraft = await addDraft({ dueDate: '2030-03-09' });
  assertRefused(
    await sendDrafts([validDraft, invalidDraft]),
    'due_date_passed',
  );
  assert.deepEqual(await listNumbers(), [null, null]);
  assert.equal((await sendDraft(validDraft)).body.record.number, 1);
});

test('a void invoice keeps its number', async () => {
  await suite.books.postAction(await suite.books.addSentInvoice(), 'void');
  await suite.books.addSentInvoice();
  assert.deepEqual(await listNumbers(), [1, 2]);
});

test('each stable has its own number sequence', async () => {
  await suite.books.addSentInvoice();
  const otherBooks = createBooksApi(await createYard(suite.server));
  assert.equal((await otherBooks.addSentInvoice()).number, 1);
});

test('a draft whose total changed after review is not sent', async () => {
  const draft = await suite.books.addDraft();
  await patchInvoice(draft, { lines: [buildLine()] });
  assertRefused(await suite.books.sendDrafts([draft]), 'invoice_changed');
});

test('a sent invoice cannot be edited or deleted', async () => {
  const invoice = await suite.books.addSentInvoice();
  assertRefused(await patchInvoice(invoice, { note: 'x' }), 'invoice_frozen');
  assertRefused(await deleteRecord('invoices', invoice.id), 'invoice_frozen');
});

test('PostgreSQL refuses a change to the total of a sent invoice', async () => {
  const { id } = await suite.books.addSentInvoice();
  await assert.rejects(
    suite.server.database.query(
      'UPDATE invoices SET total_cents = 1 WHERE id = $1',
      [id],
    ),
    { constraint: 'invoices_frozen' },
  );
});

test('a sent invoice ignores later changes to the stable and the client', async () => {
  const { manager, stable } = suite.yard;
  const invoice = await suite.books.addSentInvoice();
  await manager.api.patch(`/api/stables/${stable.id}`, {
    name: 'Renamed',
    vatNumber: null,
  });
  await manager.api.patch(`/api/livery-clients/${invoice.clientId}`, {
    name: 'Renamed',
  });
  assert.deepEqual(await suite.books.getInvoice(invoice), invoice);
});

test('a draft cannot be voided', async () => {
  const response = await suite.books.postAction(
    await suite.books.addDraft(),
    'void',
  );
  assertRefused(response, 'invoice_not_open');
});

test('a typed line cannot claim days of livery', async () => {
  const { manager, stable, addClient, addContract } = suite.yard;
  const contract = await addContract(await addClient());
  const period = { firstDate: TODAY, lastDate: TODAY };
  const response = await attemptCreate(manager, 'invoices', {
    stableId: stable.id,
    clientId: contract.clientId,
    lines: [
      buildLine({
        source: { contractId: contract.id, monthlyFeeCents: 1, period },
      }),
    ],
  });
  assertRefused(response, 'invoice_changed');
});

test('a client with an invoice cannot be deleted', async () => {
  const { clientId } = await suite.books.addSentInvoice();
  assertRefused(
    await deleteRecord('livery-clients', clientId),
    'client_has_invoices',
  );
});

test('deleting the stable deletes its books', async () => {
  const { books, yard, server } = suite;
  const contract = await yard.addContract(await yard.addClient());
  await books.addExtra(contract);
  await books.addExpense({ contractId: contract.id });
  await books.runMonthEnd('2030-03');
  await books.sendAllDrafts();
  const [invoice] = await books.listInvoices();
  const { body } = await books.recordPayment(invoice);
  await books.reversePayment(invoice, body.record.payments[0].id);

  assert.equal((await deleteRecord('stables', yard.stable.id)).status, 200);
  assert.deepEqual(
    await server.database.query('SELECT id FROM invoices WHERE id = $1', [
      invoice.id,
    ]),
    [],
  );
});
