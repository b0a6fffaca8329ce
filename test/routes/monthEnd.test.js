import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sumTotals } from '@hoofspoor/shared/books/invoices.js';
import { applyRate } from '@hoofspoor/shared/liveryRates.js';
import { range, sort } from 'd3-array';
import { collectStatuses } from '../support/accounts.js';
import { addLiveryHorses, buildLine } from '../support/books.js';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { assertRefused } from '../support/records.js';
import { TODAY } from '../support/yardSuite.js';

const MONTH = '2030-03';

const suite = setUpBooksSuite();
let client;
let contract;
beforeEach(async () => {
  client = await suite.yard.addClient();
  contract = await suite.yard.addContract(client);
});

const runMonthEnd = (month = MONTH) => suite.books.runMonthEnd(month);

const addExtra = values =>
  suite.books.addExtra(contract, { date: TODAY, ...values });

const listTotals = async () =>
  (await suite.books.listInvoices()).map(invoice => invoice.totalCents);

const patchRecord = (typeName, { id }, values) =>
  suite.yard.manager.api.patch(`/api/${typeName}/${id}`, values);

const deleteRecord = (typeName, { id }) =>
  suite.yard.manager.api.delete(`/api/${typeName}/${id}`);

const draftInvoice = async () => {
  await runMonthEnd();
  return (await suite.books.listInvoices()).at(-1);
};

const billMonth = async () =>
  (await suite.books.sendDraft(await draftInvoice())).body.record;

test('a client gets one draft for all horses and extras', async () => {
  await suite.yard.addContract(client, {
    horseName: 'Bles',
    type: 'part',
    monthlyFeeCents: 5000_00,
    startDate: '2030-03-15',
  });
  await addExtra({ description: 'Fronts', quantity: 2 });
  const { lines } = await draftInvoice();
  assert.deepEqual(
    lines.map(line => [line.description, line.quantity, line.unitCents]),
    [
      ['Bles: Part livery, 15–31 Mar 2030 (17 of 31 days)', 1, 2741_94],
      ['Storm: Full livery, March 2030', 1, 6200_00],
      ['Storm: Farrier, Fronts, 10 Mar 2030', 2, 850_00],
    ],
  );
  assert.deepEqual(await listTotals(), [10641_94]);
});

test('a second run bills nothing, before or after sending', async () => {
  await addExtra();
  await runMonthEnd();
  await runMonthEnd();
  await suite.books.sendAllDrafts();
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [7050_00]);
});

test('five concurrent runs and sends bill everything once, without gaps', async () => {
  await addLiveryHorses(suite.server, suite.yard, 6);
  await addExtra();
  const statuses = await collectStatuses(5, async () => {
    assert.equal((await runMonthEnd()).status, 200);
    return suite.books.sendAllDrafts();
  });
  const invoices = await suite.books.listInvoices();
  assert.deepEqual(statuses, Array(5).fill(200));
  assert.deepEqual(sort(invoices.map(({ number }) => number)), range(1, 5));
  assert.equal(sumTotals(invoices), 7 * 6200_00 + 850_00);
});

test('concurrent runs for two months bill an extra once', async () => {
  await addExtra();
  await Promise.all([runMonthEnd(), runMonthEnd('2030-04')]);
  assert.deepEqual(sort(await listTotals()), [6200_00, 7050_00]);
});

for (const [lineIndex, constraint] of [
  'invoice_charges_no_overlap',
  'invoice_charges_unique_extra',
].entries()) {
  test(`PostgreSQL refuses a line billed twice with ${constraint}`, async () => {
    await addExtra();
    const { lines } = await draftInvoice();
    const otherDraft = await suite.books.addDraft();
    await assert.rejects(
      suite.server.database.query(
        'UPDATE invoices SET lines = $2 WHERE id = $1',
        [otherDraft.id, JSON.stringify([lines[lineIndex]])],
      ),
      { constraint },
    );
  });
}

test('a late extra joins the draft and keeps its edits', async () => {
  const draft = await draftInvoice();
  await patchRecord('invoices', draft, {
    lines: [{ ...draft.lines[0], unitCents: 6000_00 }, buildLine()],
  });
  await addExtra();
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [6000_00 + 500_00 + 850_00]);
});

test('an extra logged after sending is billed with the next month', async () => {
  await billMonth();
  await addExtra();
  await runMonthEnd('2030-04');
  assert.deepEqual(await listTotals(), [6200_00, 7050_00]);
});

test('a deleted draft is drafted again', async () => {
  await addExtra();
  await deleteRecord('invoices', await draftInvoice());
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [7050_00]);
});

test('a void invoice is drafted again', async () => {
  await addExtra();
  await suite.books.postAction(await billMonth(), 'void');
  const { status, totalCents } = await draftInvoice();
  assert.deepEqual([status, totalCents], ['draft', 7050_00]);
});

test('a contract extended after billing owes only the added days', async () => {
  await patchRecord('livery-contracts', contract, { endDate: '2030-03-20' });
  await billMonth();
  await patchRecord('livery-contracts', contract, { endDate: null });
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [4000_00, 2200_00]);
});

test('a draft that outlasts its contract is not sent', async () => {
  await runMonthEnd();
  await patchRecord('livery-contracts', contract, { endDate: '2030-03-20' });
  assertRefused(await suite.books.sendAllDrafts(), 'invoice_outdated');
});

test('a new run shortens a draft that outlasts its contract', async () => {
  await runMonthEnd();
  await patchRecord('livery-contracts', contract, { endDate: '2030-03-20' });
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [4000_00]);
});

test('a new run applies a changed fee to the draft', async () => {
  await runMonthEnd();
  await patchRecord('livery-contracts', contract, { monthlyFeeCents: 6500_00 });
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [6500_00]);
});

test('a changed fee does not bill a sent month again', async () => {
  await billMonth();
  await patchRecord('livery-contracts', contract, { monthlyFeeCents: 6500_00 });
  await runMonthEnd();
  assert.deepEqual(await listTotals(), [6200_00]);
});

test('a new run deletes a draft that has nothing left to bill', async () => {
  await runMonthEnd();
  await patchRecord('livery-contracts', contract, { endDate: '2030-02-28' });
  await runMonthEnd();
  assert.deepEqual(await listTotals(), []);
});

test('a billed extra cannot be edited or deleted', async () => {
  const extra = await addExtra();
  await runMonthEnd();
  assertRefused(
    await patchRecord('livery-extras', extra, { unitCents: 1 }),
    'extra_billed',
  );
  assertRefused(await deleteRecord('livery-extras', extra), 'extra_billed');
});

test('an extra removed from its draft can be deleted', async () => {
  const extra = await addExtra();
  const draft = await draftInvoice();
  await patchRecord('invoices', draft, { lines: [draft.lines[0]] });
  assert.equal((await deleteRecord('livery-extras', extra)).status, 200);
});

test('a billed contract cannot be deleted', async () => {
  await billMonth();
  assertRefused(
    await deleteRecord('livery-contracts', contract),
    'contract_has_charges',
  );
});

test('a month after the next one is refused', async () => {
  assertRefused(await runMonthEnd('2030-05'), 'month_not_billable');
});

test('a month that is run after a rate change is billed at its own rate', async () => {
  const rate = { type: 'grass', monthlyFeeCents: 2600_00 };
  await patchRecord(
    'livery-contracts',
    contract,
    applyRate(contract, rate, '2030-04'),
  );

  await runMonthEnd('2030-03');
  await runMonthEnd('2030-04');

  const invoices = await suite.books.listInvoices();
  assert.deepEqual(
    invoices.map(({ lines: [line] }) => [line.description, line.unitCents]),
    [
      ['Storm: Full livery, March 2030', 6200_00],
      ['Storm: Grass livery, April 2030', 2600_00],
    ],
  );
});
