// One request that affects many users or rows. queryCounts.test.js covers a growing history.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, mock, test } from 'node:test';
import { range } from 'd3-array';
import { createBooksApi } from '../support/books.js';
import { getRelativeDate } from '../support/dates.js';
import { joinGroup } from '../support/groups.js';
import {
  createCoachingGroup,
  postBooking,
  postSlot,
} from '../support/lessons.js';
import { recordQueries } from '../support/queryCount.js';
import { postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { buildBookingValues, createYard } from '../support/yard.js';

let server;
before(async () => {
  server = await startTestServer();
  // Queued jobs would run their own queries during a count.
  await server.context.jobs.stop();
  mock.method(server.context.jobs, 'stop', async () => {});
});
after(() => server.stop());

const repeatAsync = (count, operation) =>
  Promise.all(range(count).map(operation));

const createBooksWithClients = async clientCount => {
  const yard = await createYard(server);
  await repeatAsync(clientCount, async () =>
    yard.addContract((await yard.addLinkedClient()).client),
  );
  return createBooksApi(yard);
};

/** Each function stores `rowCount` rows, and returns the request that handles them. */
const REQUEST_BUILDERS = {
  async 'sharing a note'(rowCount) {
    const { coach, addRider } = await createCoachingGroup(server);
    const riders = await repeatAsync(rowCount, () => addRider());
    const note = {
      id: randomUUID(),
      body: 'Heels down',
      sharedUserIds: riders.map(rider => rider.id),
    };
    return () => coach.api.post('/api/notes', note);
  },

  async 'listing coaches'(rowCount) {
    const rider = await server.createUser();
    await repeatAsync(rowCount, async () => {
      const { coach, group } = await createCoachingGroup(server);
      await joinGroup(rider, group.inviteCode);
      await postSlot(coach);
    });
    return () => rider.api.get('/api/coaches');
  },

  async 'cancelling a lesson'(rowCount) {
    const { coach, addRider } = await createCoachingGroup(server);
    const slot = await postSlot(coach, { capacity: rowCount });
    await repeatAsync(rowCount, async () =>
      postBooking(await addRider(), slot),
    );
    return () => coach.api.post(`/api/lesson-slots/${slot.id}/cancel`);
  },

  async 'deleting an arena'(rowCount) {
    const yard = await createYard(server);
    const arena = await yard.addArena();
    await repeatAsync(rowCount, async index =>
      postRecord(
        await yard.addGroupMember(),
        'arena-bookings',
        buildBookingValues(arena, getRelativeDate(index + 1), '10:00', '11:00'),
      ),
    );
    return () => yard.manager.api.delete(`/api/arenas/${arena.id}`);
  },

  async 'posting feed usage'(rowCount) {
    const yard = await createYard(server);
    const contract = await yard.addContract(await yard.addClient());
    await repeatAsync(rowCount, async () =>
      yard.addFeedPlan(await yard.addFeedItem(), { contractId: contract.id }),
    );
    await server.database.query(
      'UPDATE feed_items SET stock_date = stock_date - 1 WHERE stable_id = $1',
      [yard.stable.id],
    );
    return () =>
      yard.manager.api.patch(`/api/livery-contracts/${contract.id}`, {
        noticeDays: 14,
      });
  },

  async 'a month-end run'(rowCount) {
    const books = await createBooksWithClients(rowCount);
    return () => books.runMonthEnd('2020-01');
  },

  async 'sending invoices'(rowCount) {
    const books = await createBooksWithClients(rowCount);
    await books.runMonthEnd('2020-01');
    const drafts = await books.listInvoices();
    return () => books.sendDrafts(drafts);
  },
};

const countQueries = async sendRequest => {
  const statements = await recordQueries(server.database, async () => {
    assert.ok((await sendRequest()).status < 300);
  });
  return statements.length;
};

for (const [operationName, buildRequest] of Object.entries(REQUEST_BUILDERS)) {
  test(`${operationName} takes as many queries for four rows as for one`, async () => {
    const baselineCount = await countQueries(await buildRequest(1));

    assert.ok(baselineCount > 0);
    assert.equal(await countQueries(await buildRequest(4)), baselineCount);
  });
}
