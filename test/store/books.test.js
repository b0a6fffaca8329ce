import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { invoiceType } from '@hoofspoor/shared/books/invoices.js';
import {
  loadCostAnalysis,
  loadMonthEnd,
} from '../../app/src/store/stable/books.js';
import { createBooksApi } from '../support/books.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import { createYard } from '../support/yard.js';

const MONTH = '2024-02';

const suite = setUpStoreSuite();
let yard;
let books;
beforeEach(async () => {
  yard = await createYard(suite.server);
  books = createBooksApi(yard);
});

const loadPhoneMonthEnd = async () =>
  loadMonthEnd(
    (await suite.openSyncedPhone(yard.manager)).store,
    yard.stable.id,
    MONTH,
  );

test('the phone previews exactly the lines that the server drafts', async () => {
  const client = await yard.addClient();
  for (const values of [
    { horseName: 'Arrived', startDate: '2024-02-10' },
    { horseName: 'Departed', endDate: '2024-02-20' },
    { horseName: 'Former', endDate: '2021-01-01' },
    { horseName: 'Onboarding', status: 'onboarding' },
  ]) {
    await books.addExtra(await yard.addContract(client, values));
  }
  const { changes } = await loadPhoneMonthEnd();
  await books.runMonthEnd(MONTH);
  const [draft] = await books.listInvoices();
  assert.equal(draft.lines.length, 6);
  assert.deepEqual(changes[0].lines, draft.lines);
});

test('a sent invoice is flagged when its contract then ends earlier', async () => {
  const contract = await yard.addContract(await yard.addClient());
  await yard.addContract(await yard.addClient());
  await books.runMonthEnd(MONTH);
  await books.sendAllDrafts();
  await yard.manager.api.patch(`/api/livery-contracts/${contract.id}`, {
    endDate: '2024-02-20',
  });
  const { outdatedInvoices } = await loadPhoneMonthEnd();
  assert.deepEqual(
    outdatedInvoices.map(invoice => invoice.clientId),
    [contract.clientId],
  );
});

test('drafts and void invoices are not income', async () => {
  await yard.addContract(await yard.addClient());
  await yard.addContract(await yard.addClient());
  await books.runMonthEnd(MONTH);
  await books.sendAllDrafts();
  await books.postAction((await books.listInvoices())[0], 'void');
  await books.runMonthEnd(MONTH);
  const { store } = await suite.openSyncedPhone(yard.manager);
  const { monthTotals } = await loadCostAnalysis(store, yard.stable.id, [
    MONTH,
  ]);
  assert.equal(monthTotals[0].incomeCents, 6200_00);
});

test("a client's phone receives nothing of the books but their own sent invoice", async () => {
  const { client, user } = await yard.addLinkedClient();
  const invoice = await books.addSentInvoice({ client });
  await books.addExtra(await yard.addContract(client));
  await books.addExpense();
  await books.addSentInvoice();
  await books.runMonthEnd(MONTH);
  const { store } = await suite.openSyncedPhone(user);
  const rows = await store.database.query(
    "SELECT id FROM records WHERE type IN ('invoices', 'livery-extras', 'expenses')",
    [],
  );
  assert.deepEqual(
    rows.map(row => row.id),
    [invoice.id],
  );
});

test('a payment that another phone has already recorded is refused and kept', async () => {
  const invoice = await books.addSentInvoice();
  const { store } = await suite.openSyncedPhone(yard.manager);
  await books.recordPayment(invoice);
  await store.runAction(invoiceType, invoice, 'record-payment', {
    body: {
      id: randomUUID(),
      amountCents: 1000_00,
      date: invoice.issueDate,
      method: 'eft',
    },
  });
  await store.requestSync();
  const [write] = await store.outbox.listRefusedWrites();
  assert.equal(write.refusal.code, 'payment_exceeds_balance');
});
