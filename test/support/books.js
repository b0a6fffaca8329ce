import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { range, sort } from 'd3-array';
import { listRecords } from './records.js';

const CLIENT_NAMES = [
  'André Coetzee',
  'Chloé du Plessis',
  'Fatima Essop',
  'Kavita Pillay',
  'Megan O’Connor',
];

export const buildLine = values => ({
  description: 'Lesson',
  quantity: 1,
  unitCents: 500_00,
  ...values,
});

/** Requests to the books of a `createYard` yard, made as its manager. */
export const createBooksApi = ({ manager, stable, addRecord, addClient }) => {
  const stablePath = `/api/stables/${stable.id}`;

  const postAction = (invoice, action, body = {}) =>
    manager.api.post(`/api/invoices/${invoice.id}/${action}`, body);

  const sendDraft = draft =>
    postAction(draft, 'send', { totalCents: draft.totalCents });

  /** A draft of R1,000, for a new client unless `client` is given. */
  const addDraft = async ({ client, ...values } = {}) =>
    addRecord('invoices', {
      clientId: (client ?? (await addClient())).id,
      lines: [buildLine(), buildLine()],
      ...values,
    });

  const listInvoices = async () =>
    sort(await listRecords(manager, 'invoices'), invoice => invoice.createdAt);

  const sendDrafts = invoices =>
    manager.api.post(`${stablePath}/send-invoices`, {
      invoices: invoices.map(({ id, totalCents }) => ({ id, totalCents })),
    });

  return {
    postAction,
    addDraft,
    sendDraft,
    sendDrafts,
    listInvoices,

    async addSentInvoice(values) {
      const { status, body } = await sendDraft(await addDraft(values));
      assert.equal(status, 200, JSON.stringify(body));
      return body.record;
    },

    getInvoice: async ({ id }) =>
      (await manager.api.get(`/api/invoices/${id}`)).body.record,

    recordPayment: (invoice, values) =>
      postAction(invoice, 'record-payment', {
        id: randomUUID(),
        amountCents: invoice.totalCents,
        date: invoice.issueDate,
        method: 'eft',
        ...values,
      }),

    reversePayment: (invoice, paymentId) =>
      postAction(invoice, 'reverse-payment', { id: randomUUID(), paymentId }),

    addExtra: (contract, values) =>
      addRecord('livery-extras', {
        contractId: contract.id,
        kind: 'farrier',
        unitCents: 850_00,
        date: contract.startDate,
        ...values,
      }),

    addExpense: values =>
      addRecord('expenses', {
        category: 'feed',
        amountCents: 1200_00,
        date: '2020-01-01',
        ...values,
      }),

    runMonthEnd: month =>
      manager.api.post(`${stablePath}/month-end`, { month }),

    sendAllDrafts: async () => sendDrafts(await listInvoices()),
  };
};

/** Adds `horseCount` contracts of R6,200, two per client, and returns them. */
export const addLiveryHorses = async (server, yard, horseCount) => {
  const contracts = [];
  for (const clientIndex of range(horseCount / 2)) {
    const client = await yard.addClient({
      name: `${CLIENT_NAMES[clientIndex % CLIENT_NAMES.length]} ${clientIndex + 1}`,
    });
    for (const horseName of ['Môreson', 'Storm']) {
      contracts.push(
        await yard.addContract(client, {
          horseName: `${horseName} ${clientIndex + 1}`,
        }),
      );
    }
  }
  // Set directly, because the API would also mail each client an invitation.
  await server.database.query(
    `UPDATE livery_clients SET email = id || '@example.test'
     WHERE stable_id = $1 AND email IS NULL`,
    [yard.stable.id],
  );
  return contracts;
};
