import { toSastDate } from '@hoofspoor/shared/dates.js';
import { seedBooksHistory } from './books/history.js';
import { createRecord } from './createRecord.js';

const HISTORY_MONTH_COUNT = 6;

const CLINIC_LINES = [
  { description: 'Jumping clinic', quantity: 2, unitCents: 450_00 },
  { description: 'Plaiting', quantity: 1, unitCents: 180_00 },
];

/** Six billed months, this month still to bill, a sent invoice for the Free account and a draft. */
export const seedBooks = async ({ accounts, context, database, yard }) => {
  const { api } = accounts.premium;
  const { stable, clients } = yard;
  await seedBooksHistory(database, {
    stable,
    monthCount: HISTORY_MONTH_COUNT,
    today: toSastDate(context.now()),
  });

  const draftClinicInvoice = client =>
    createRecord(accounts.premium, 'invoices', {
      stableId: stable.id,
      clientId: client.id,
      lines: CLINIC_LINES,
    });
  const { id, totalCents } = await draftClinicInvoice(clients[0]);
  await api.post(`/api/invoices/${id}/send`, { totalCents });
  await draftClinicInvoice(clients[1]);
};
