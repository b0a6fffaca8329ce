// The stable's part of featureUsage.js.
import { createBooksApi } from './books.js';
import { getRelativeDate } from './dates.js';
import { listRecords, postRecord } from './records.js';
import {
  buildBookingValues,
  createYard,
  createYardApi,
  STABLE_VALUES,
} from './yard.js';

const bookArena = async (user, yard, horse) =>
  postRecord(user, 'arena-bookings', {
    ...buildBookingValues(
      await yard.addArena(),
      getRelativeDate(2),
      '10:00',
      '11:00',
    ),
    horseId: horse.id,
  });

const addFeedStock = async (yard, contract, horse) => {
  const item = await yard.addFeedItem();
  await yard.addFeedPlan(item, { contractId: contract.id });
  await yard.addFeedPlan(item, { horseId: horse.id });
  return item;
};

const addBooks = async (yard, contract, horse) => {
  const books = createBooksApi(yard);
  await books.addExtra(contract);
  await books.addExpense({ contractId: contract.id });
  await books.addExpense({ horseId: horse.id });
  await books.runMonthEnd('2020-01');
  await books.sendAllDrafts();
  const [invoice] = await books.listInvoices();
  await books.recordPayment(invoice, { amountCents: 100_00 });
  await books.addExtra(contract);
  await books.addDraft();
};

export const addOwnStable = async ({ server, user, horse }) => {
  const stable = await postRecord(user, 'stables', STABLE_VALUES);
  const yard = createYardApi(server, user, stable);
  const contract = await yard.addContract(
    await yard.addClient({ email: 'zoe@example.test' }),
  );
  await yard.addRecord('stable-staff', {
    userId: (await yard.addGroupMember()).id,
  });
  await yard.addRecord('yard-events', {
    title: 'Open day',
    date: getRelativeDate(9),
  });
  await bookArena(user, yard, horse);
  await addBooks(yard, contract, horse);

  const item = await addFeedStock(yard, contract, horse);
  // Backdated, so that the next movement first posts a day of usage.
  await server.database.query(
    'UPDATE feed_items SET stock_date = stock_date - 1 WHERE id = $1',
    [item.id],
  );
  await yard.addRecord('feed-movements', {
    feedItemId: item.id,
    kind: 'delivery',
    date: getRelativeDate(0),
    quantityKg: 400,
  });
};

export const addLiveryAtOtherYard = async ({ server, user, horse }) => {
  const yard = await createYard(server);
  const client = await yard.addClient({
    name: user.user.displayName,
    email: user.email,
  });
  const invitations = await listRecords(user, 'livery-invitations');
  const invitation = invitations.find(({ isInvitee }) => isInvitee);
  await user.api.post(`/api/livery-invitations/${invitation.id}/accept`, {
    shouldJoinGroup: true,
  });
  const contract = await yard.addContract(client);
  await bookArena(user, yard, horse);
  const books = createBooksApi(yard);
  const { body } = await books.recordPayment(
    await books.addSentInvoice({ client }),
  );
  return { yard, contract, invoice: body.record };
};
