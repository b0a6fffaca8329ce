import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { requestDeletion } from '../support/accountData.js';
import { buildLine } from '../support/books.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postHorse,
} from '../support/records.js';
import { createYard } from '../support/yard.js';
import { TODAY } from '../support/yardSuite.js';

const suite = setUpBooksSuite();
let client;
let clientUser;
let contract;
let invoice;
beforeEach(async () => {
  ({ client, user: clientUser } = await suite.yard.addLinkedClient());
  contract = await suite.yard.addContract(client);
  invoice = await suite.books.addSentInvoice({ client });
});

const getCsvPath = () =>
  `/api/stables/${client.stableId}/csv?kind=invoices&firstDate=${TODAY}&lastDate=${TODAY}`;

const listVisibleIds = async user => {
  const recordLists = await Promise.all(
    ['invoices', 'livery-extras', 'expenses'].map(typeName =>
      listRecords(user, typeName),
    ),
  );
  return recordLists.flat().map(record => record.id);
};

/** Attempts every kind of write to the books, and returns the distinct error codes. */
const listWriteErrorCodes = async ({ api }) => {
  const { stableId } = client;
  const entry = { id: randomUUID(), stableId, date: TODAY, amountCents: 1 };
  const invoicePath = `invoices/${invoice.id}`;
  const bodiesByPath = {
    invoices: { ...entry, clientId: client.id, lines: [buildLine()] },
    expenses: { ...entry, category: 'feed' },
    'livery-extras': {
      ...entry,
      contractId: contract.id,
      kind: 'vet',
      unitCents: 1,
    },
    [`${invoicePath}/send`]: { totalCents: 1 },
    [`${invoicePath}/resend`]: {},
    [`${invoicePath}/void`]: {},
    [`${invoicePath}/record-payment`]: { ...entry, method: 'eft' },
    [`${invoicePath}/reverse-payment`]: { ...entry, paymentId: entry.id },
    [`stables/${stableId}/month-end`]: { month: '2030-03' },
    [`stables/${stableId}/send-invoices`]: { invoices: [] },
  };
  const responses = await Promise.all([
    api.patch(`/api/${invoicePath}`, { note: 'Edited' }),
    ...Object.entries(bodiesByPath).map(([path, body]) =>
      api.post(`/api/${path}`, body),
    ),
  ]);
  return [...new Set(responses.map(({ body }) => body.error?.code))].sort();
};

test('a client lists their sent invoice, and no draft, other invoice, extra or expense', async () => {
  await suite.books.addDraft({ client });
  await suite.books.addSentInvoice();
  await suite.books.addExtra(contract);
  await suite.books.addExpense({ contractId: contract.id });
  assert.deepEqual(await listVisibleIds(clientUser), [invoice.id]);
});

test('a client downloads only the PDF of their own sent invoice', async () => {
  const invoices = [
    invoice,
    await suite.books.addDraft({ client }),
    await suite.books.addSentInvoice(),
  ];
  const responses = await Promise.all(
    invoices.map(({ id }) => clientUser.api.get(`/api/invoices/${id}/pdf`)),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404, 404],
  );
});

test('a client cannot export the CSV', async () => {
  assertRefused(await clientUser.api.get(getCsvPath()), 'forbidden');
});

test('a Premium client cannot write to the books', async () => {
  await suite.server.setTier(clientUser, 'premium');
  assert.deepEqual(await listWriteErrorCodes(clientUser), ['forbidden']);
});

test('an admin of the yard group sees none of the books', async () => {
  await suite.books.addExpense();
  const admin = await suite.yard.addGroupMember({ isAdmin: true });
  assert.deepEqual(await listVisibleIds(admin), []);
});

test('the manager of another yard cannot write to the books', async () => {
  const { manager } = await createYard(suite.server);
  assert.deepEqual(await listWriteErrorCodes(manager), [
    'not_found',
    'stable_not_found',
  ]);
});

test('a bulk send ignores the drafts of another yard', async () => {
  const { id, totalCents } = await suite.books.addDraft();
  const { manager, stable } = await createYard(suite.server);
  const { body } = await manager.api.post(
    `/api/stables/${stable.id}/send-invoices`,
    { invoices: [{ id, totalCents }] },
  );
  assert.deepEqual(body, { sentCount: 0 });
});

test('an invoice cannot name the client of another yard', async () => {
  const { manager, stable } = await createYard(suite.server);
  const response = await attemptCreate(manager, 'invoices', {
    stableId: stable.id,
    clientId: client.id,
    lines: [buildLine()],
  });
  assertRefused(response, 'client_not_found');
});

test('an extra cannot name the contract of another yard', async () => {
  const { manager, stable } = await createYard(suite.server);
  const response = await attemptCreate(manager, 'livery-extras', {
    stableId: stable.id,
    contractId: contract.id,
    kind: 'vet',
    unitCents: 1,
    date: TODAY,
  });
  assertRefused(response, 'contract_not_found');
});

test('an expense cannot be moved to a horse that the manager cannot see', async () => {
  const expense = await suite.books.addExpense();
  const { status } = await suite.yard.manager.api.patch(
    `/api/expenses/${expense.id}`,
    { horseId: (await postHorse(clientUser)).id },
  );
  assert.equal(status, 404);
});

test('a downgraded manager cannot write to the books', async () => {
  await suite.server.setTier(suite.yard.manager, 'basic');
  assert.deepEqual(await listWriteErrorCodes(suite.yard.manager), [
    'tier_required',
  ]);
});

test('a downgraded manager still reads and exports the books', async () => {
  const { manager } = suite.yard;
  await suite.server.setTier(manager, 'free');
  assert.deepEqual(await listVisibleIds(manager), [invoice.id]);
  assert.match((await manager.api.get(getCsvPath())).body, /INV-0001/);
});

test('an issued invoice keeps its buyer after the client deletes their account', async () => {
  await requestDeletion(clientUser);
  const { clientName } = await suite.books.getInvoice(invoice);
  assert.equal(clientName, 'Lerato Mokoena');
});
