import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import {
  createBookedLesson,
  listCoaches,
  postBooking,
  postReport,
} from '../support/lessons.js';
import { listRecords, postRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const createReportedLesson = async () => {
  const lesson = await createBookedLesson(server, { capacity: 4 });
  const report = await postReport(lesson.coach, lesson.booking);
  return { ...lesson, report, reportPath: `/api/lesson-reports/${report.id}` };
};

const requestReport = (user, booking) =>
  user.api.post('/api/lesson-reports', {
    id: randomUUID(),
    bookingId: booking.id,
    summary: 'Good work.',
  });

const completeTask = (user, report, taskId = report.homework[0].id) =>
  user.api.post(`/api/lesson-reports/${report.id}/task-state`, {
    taskId,
    isDone: true,
  });

/** Serialises every record and view that `user` can read. */
const readVisibleData = async user => {
  const recordLists = await Promise.all(
    server.context.records.resources.map(({ type }) =>
      listRecords(user, type.name),
    ),
  );
  const contacts = await user.api.get('/api/contacts');
  return JSON.stringify([recordLists, contacts.body, await listCoaches(user)]);
};

test('a booking has at most one report', async () => {
  const { coach, booking } = await createReportedLesson();

  const { body } = await requestReport(coach, booking);

  assert.equal(body.error.code, 'report_exists');
});

test('a Professional rider cannot write a report on their own lesson', async () => {
  const { rider, booking } = await createBookedLesson(server);
  await updateTier(server.database, rider.id, { tier: 'professional' });

  const { body } = await requestReport(rider, booking);

  assert.equal(body.error.code, 'forbidden');
});

for (const method of ['patch', 'delete']) {
  test(`a rider cannot ${method} their report`, async () => {
    const { rider, reportPath } = await createReportedLesson();

    const { body } = await rider.api[method](reportPath, { summary: 'Great' });

    assert.equal(body.error.code, 'forbidden');
  });
}

test("a task completed by a Free rider survives the coach's edit", async () => {
  const { coach, rider, report, reportPath } = await createReportedLesson();
  await updateTier(server.database, rider.id, { tier: 'free' });
  await completeTask(rider, report);

  const { body } = await coach.api.patch(reportPath, {
    homework: [...report.homework, { id: randomUUID(), text: 'Halt square' }],
  });

  assert.deepEqual(body.record.doneTaskIds, [report.homework[0].id]);
});

test('completing a removed task changes nothing', async () => {
  const { rider, report } = await createReportedLesson();

  const { body } = await completeTask(rider, report, randomUUID());

  assert.deepEqual(body.record.doneTaskIds, []);
});

test("a pupil cannot fetch another pupil's report by id", async () => {
  const { slot, reportPath, addRider } = await createReportedLesson();
  const otherRider = await addRider();
  await postBooking(otherRider, slot);

  assert.equal((await otherRider.api.get(reportPath)).status, 404);
});

test("a pupil in a group lesson receives no other pupil's booking, report or contact details", async () => {
  const { coach, rider, slot, booking, report, addRider } =
    await createReportedLesson();
  const guest = await postRecord(coach, 'guest-pupils', {
    name: 'Mia Botha',
    phone: '082 555 0142',
  });
  await postBooking(coach, slot, { riderId: null, guestId: guest.id });
  const otherRider = await addRider({ displayName: 'Thabo Nkosi' });
  const ownBooking = await postBooking(otherRider, slot);

  const visibleData = await readVisibleData(otherRider);

  const candidates = [
    ownBooking.id,
    booking.id,
    report.summary,
    rider.email,
    guest.name,
    guest.phone,
  ];
  assert.deepEqual(
    candidates.filter(value => visibleData.includes(value)),
    [ownBooking.id],
  );
});
