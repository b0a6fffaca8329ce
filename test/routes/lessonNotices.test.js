import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  createBookedLesson,
  createCoachingGroup,
  postBooking,
  postReport,
  postWeeklySlots,
} from '../support/lessons.js';
import { requestDeletion } from '../support/accountData.js';
import { listRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const waitForCalendarLines = async (user, subject) => {
  const mail = await server.mailbox.waitForMessage({ to: user.email, subject });
  return mail.attachments[0].content.toString().split('\r\n');
};

const pickProperties = (lines, names) =>
  names.map(name => lines.find(line => line.startsWith(`${name}:`)));

const listNoticeKinds = async user =>
  (await listRecords(user, 'notices'))
    .map(notice => notice.kind)
    .filter(kind => kind.startsWith('lesson_'))
    .sort();

for (const role of ['coach', 'rider']) {
  test(`a booking mails the ${role} a calendar event`, async () => {
    const lesson = await createBookedLesson(server);

    const lines = await waitForCalendarLines(lesson[role], 'Lesson booked');

    const date = lesson.slot.startsAt.slice(0, 10).replaceAll('-', '');
    assert.deepEqual(
      pickProperties(lines, ['DTSTART', 'DURATION', 'LOCATION']),
      [`DTSTART:${date}T080000Z`, 'DURATION:PT45M', 'LOCATION:Top arena'],
    );
  });

  test(`a booking adds a notice to the ${role}'s inbox`, async () => {
    const lesson = await createBookedLesson(server);

    assert.deepEqual(await listNoticeKinds(lesson[role]), ['lesson_booked']);
  });
}

test('a cancellation supersedes the calendar event', async () => {
  const { coach, rider, booking } = await createBookedLesson(server);

  await rider.api.post(`/api/lesson-bookings/${booking.id}/cancel`);

  const lines = await waitForCalendarLines(coach, 'Lesson cancelled');
  assert.deepEqual(pickProperties(lines, ['UID', 'SEQUENCE', 'STATUS']), [
    `UID:${booking.id}@hoofspoor`,
    'SEQUENCE:1',
    'STATUS:CANCELLED',
  ]);
});

test('a venue is escaped in the calendar event', async () => {
  const { rider } = await createBookedLesson(server, {
    venue: 'Arena 2; gate, left\nSTATUS:CANCELLED',
  });

  const lines = await waitForCalendarLines(rider, 'Lesson booked');

  assert.deepEqual(pickProperties(lines, ['LOCATION']), [
    'LOCATION:Arena 2\\; gate\\, left\\nSTATUS:CANCELLED',
  ]);
});

test('a weekly booking sends one mail with an event per week', async () => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  const [slot] = await postWeeklySlots(coach, 3);

  await postBooking(coach, slot, {
    riderId: rider.id,
    includesLaterSlots: true,
  });

  const lines = await waitForCalendarLines(rider, '3 lessons booked');
  assert.equal(lines.filter(line => line === 'BEGIN:VEVENT').length, 3);
});

test('a replayed cancellation notifies once', async () => {
  const { coach, rider, booking } = await createBookedLesson(server);

  await rider.api.post(`/api/lesson-bookings/${booking.id}/cancel`);
  await rider.api.post(`/api/lesson-bookings/${booking.id}/cancel`);

  assert.deepEqual(await listNoticeKinds(coach), [
    'lesson_booked',
    'lesson_cancelled',
  ]);
});

test('a venue change notifies the rider', async () => {
  const { coach, rider, slot } = await createBookedLesson(server);

  await coach.api.patch(`/api/lesson-slots/${slot.id}`, { venue: 'Indoor' });

  assert.deepEqual(await listNoticeKinds(rider), [
    'lesson_booked',
    'lesson_changed',
  ]);
});

test('a report notifies the rider', async () => {
  const { coach, rider, booking } = await createBookedLesson(server);

  await postReport(coach, booking);

  assert.deepEqual(await listNoticeKinds(rider), [
    'lesson_booked',
    'lesson_report',
  ]);
});

test("deleting the coach's account notifies a rider with an upcoming lesson", async () => {
  const { coach, rider } = await createBookedLesson(server);

  await requestDeletion(coach);

  assert.deepEqual(await listNoticeKinds(rider), ['lesson_account_closed']);
});
