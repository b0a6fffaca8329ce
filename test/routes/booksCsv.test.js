import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBooksSuite } from '../support/booksSuite.js';
import { postHorse } from '../support/records.js';
import { TODAY } from '../support/yardSuite.js';

const suite = setUpBooksSuite();

const requestCsv = (kind, lastDate = '2030-03-31') =>
  suite.yard.manager.api.get(
    `/api/stables/${suite.yard.stable.id}/csv?kind=${kind}&firstDate=2030-03-01&lastDate=${lastDate}`,
  );

/** Returns the lines below the header. */
const listRows = async kind =>
  (await requestCsv(kind)).body.split('\r\n').slice(1, -1);

test('the invoices file lists issued invoices, and a void one adds to no total', async () => {
  const { addDraft, addSentInvoice, postAction, recordPayment } = suite.books;
  await recordPayment(await addSentInvoice(), { amountCents: 400_50 });
  await postAction(await addSentInvoice(), 'void');
  await addDraft();
  suite.setDate('2030-03-18');
  assert.deepEqual(await listRows('invoices'), [
    'INV-0001,2030-03-10,2030-03-17,Zoë le Roux,,Overdue,869.57,130.43,1000.00,400.50,599.50,,',
    'INV-0002,2030-03-10,2030-03-17,Zoë le Roux,,Void,0.00,0.00,0.00,0.00,0.00,2030-03-10,1000.00',
  ]);
});

for (const name of ['=1+1', '+27 Polo', '-Zoë', '@Home']) {
  test(`the client name ${name} stays text`, async () => {
    const client = await suite.yard.addClient({ name });
    await suite.books.addSentInvoice({ client });
    const [row] = await listRows('invoices');
    assert.equal(row.split(',')[3], `'${name}`);
  });
}

test('a reversal is a negative number, not escaped text', async () => {
  const invoice = await suite.books.addSentInvoice();
  const { body } = await suite.books.recordPayment(invoice);
  await suite.books.reversePayment(invoice, body.record.payments[0].id);
  assert.deepEqual(await listRows('payments'), [
    '2030-03-10,INV-0001,Zoë le Roux,Payment,EFT,,1000.00',
    '2030-03-10,INV-0001,Zoë le Roux,Reversal,EFT,,-1000.00',
  ]);
});

test('the expenses file covers only the period', async () => {
  const horse = await postHorse(suite.yard.manager, { name: 'Môreson' });
  await suite.books.addExpense({ date: '2030-02-28' });
  await suite.books.addExpense({ date: TODAY, horseId: horse.id });
  assert.deepEqual(await listRows('expenses'), [
    '2030-03-10,Feed,,Môreson,No,1200.00',
  ]);
});

test('text with a semicolon or a quote stays in one cell', async () => {
  await suite.books.addExpense({ date: TODAY, description: 'Teff; "A" grade' });
  const [row] = await listRows('expenses');
  assert.ok(row.includes(',"Teff; ""A"" grade",'));
});

test('a period that ends before it starts is refused', async () => {
  const { body } = await requestCsv('invoices', '2030-02-28');
  assert.deepEqual(body.error.fields, { lastDate: 'period_ends_before_start' });
});
