import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNoticeKinds } from '../support/horseShares.js';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postHorse,
  postRecord,
} from '../support/records.js';
import { buildBookingValues } from '../support/yard.js';
import { setUpYardSuite } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const TOMORROW = '2030-03-11';
const EXCLUSION_VIOLATION = '23P01';

const attemptBooking = (user, arena, startTime, endTime, values) =>
  attemptCreate(user, 'arena-bookings', {
    ...buildBookingValues(arena, TOMORROW, startTime, endTime),
    ...values,
  });

/** A Free member's booking from 10:00 to 11:00. */
const createBooking = async () => {
  const arena = await suite.yard.addArena();
  const rider = await suite.yard.addGroupMember();
  const booking = await postRecord(
    rider,
    'arena-bookings',
    buildBookingValues(arena, TOMORROW, '10:00', '11:00'),
  );
  return { arena, rider, booking, path: `/api/arena-bookings/${booking.id}` };
};

test('of twenty overlapping bookings sent at once, exactly one succeeds', async () => {
  const arena = await suite.yard.addArena();
  const riders = await Promise.all(
    Array.from({ length: 20 }, () => suite.yard.addGroupMember()),
  );
  const responses = await Promise.all(
    riders.map((rider, index) =>
      attemptBooking(rider, arena, `10:${10 + index}`, `11:${10 + index}`),
    ),
  );
  const outcomes = responses
    .map(({ status, body }) => body.error?.code ?? status)
    .sort();
  assert.deepEqual(outcomes, [201, ...Array(19).fill('arena_taken')]);
  assert.equal(
    (await listRecords(suite.yard.manager, 'arena-bookings')).length,
    1,
  );
});

test('PostgreSQL refuses an overlapping row that does not pass through the API', async () => {
  const { booking } = await createBooking();
  await assert.rejects(
    suite.server.database.query(
      `INSERT INTO arena_bookings (id, stable_id, arena_id, kind, starts_at, ends_at)
       SELECT gen_random_uuid(), stable_id, arena_id, 'block',
         ends_at - interval '1 minute', ends_at + interval '1 hour'
       FROM arena_bookings WHERE id = $1`,
      [booking.id],
    ),
    { code: EXCLUSION_VIOLATION },
  );
});

test('back-to-back bookings are allowed', async () => {
  const { arena, rider } = await createBooking();
  assert.equal(
    (await attemptBooking(rider, arena, '11:00', '12:00')).status,
    201,
  );
});

test('the same time is free in another arena', async () => {
  const { rider } = await createBooking();
  const otherArena = await suite.yard.addArena({ name: 'Lunge ring' });
  assert.equal(
    (await attemptBooking(rider, otherArena, '10:00', '11:00')).status,
    201,
  );
});

test('a replayed booking does not conflict with itself', async () => {
  const { rider, booking } = await createBooking();
  assert.equal(
    (await rider.api.post('/api/arena-bookings', booking)).status,
    200,
  );
});

test('a booking cannot be extended into a taken time', async () => {
  const { arena, rider, path } = await createBooking();
  await attemptBooking(suite.yard.manager, arena, '11:00', '12:00', {
    kind: 'block',
  });
  assertRefused(
    await rider.api.patch(
      path,
      buildBookingValues(arena, TOMORROW, '10:00', '11:30'),
    ),
    'arena_taken',
  );
});

test('cancelling frees the time', async () => {
  const { arena, rider, path } = await createBooking();
  await rider.api.delete(path);
  assert.equal(
    (await attemptBooking(suite.yard.manager, arena, '10:00', '11:00')).status,
    201,
  );
});

test("a member cannot change or cancel another member's booking", async () => {
  const { path } = await createBooking();
  const member = await suite.yard.addGroupMember();
  assertRefused(await member.api.patch(path, { note: 'Mine' }), 'forbidden');
  assertRefused(await member.api.delete(path), 'forbidden');
});

test('a member cannot block time', async () => {
  const { arena, rider } = await createBooking();
  assertRefused(
    await attemptBooking(rider, arena, '12:00', '13:00', { kind: 'block' }),
    'forbidden',
  );
});

test('a user outside the yard cannot book', async () => {
  const nonMember = await suite.server.createUser({ tier: 'premium' });
  assertRefused(
    await attemptBooking(
      nonMember,
      await suite.yard.addArena(),
      '12:00',
      '13:00',
    ),
    'not_found',
  );
});

test("a booking cannot name another user's horse", async () => {
  const { arena, rider } = await createBooking();
  const horse = await postHorse(suite.yard.manager);
  assertRefused(
    await attemptBooking(rider, arena, '12:00', '13:00', { horseId: horse.id }),
    'horse_not_found',
  );
});

test('a booking outside the opening hours is refused', async () => {
  const { arena, rider } = await createBooking();
  assertRefused(
    await attemptBooking(rider, arena, '05:00', '06:30'),
    'arena_closed',
  );
});

test('a yard whose owner has downgraded takes no bookings', async () => {
  const { arena, rider } = await createBooking();
  await suite.server.setTier(suite.yard.manager, 'basic');
  assertRefused(
    await attemptBooking(rider, arena, '12:00', '13:00'),
    'yard_bookings_closed',
  );
});

test("the manager is notified of a member's booking", async () => {
  await createBooking();
  assert.deepEqual(await listNoticeKinds(suite.yard.manager), ['arena_booked']);
});

test('a rider is mailed when the manager cancels their booking', async () => {
  const { rider, path } = await createBooking();
  await suite.yard.manager.api.delete(path);
  const message = await suite.server.mailbox.waitForMessage({
    to: rider.email,
  });
  assert.match(
    message.text,
    /cancelled a booking: Dressage arena, 11 March 2030, 10:00–11:00/,
  );
});

test('a rider is notified when the arena of their booking is deleted', async () => {
  const { arena, rider } = await createBooking();
  await suite.yard.manager.api.delete(`/api/arenas/${arena.id}`);
  assert.deepEqual(await listNoticeKinds(rider), ['arena_cancelled']);
});
