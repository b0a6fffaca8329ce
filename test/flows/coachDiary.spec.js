import { expect, test } from '../support/flows.js';
import { postStraightRide } from '../support/groups.js';
import {
  createBookedLesson,
  createCoachingGroup,
  PHONE_OPTIONS,
  postBooking,
  postReport,
  postSlot,
  postWeeklySlots,
  listStatuses,
} from '../support/lessons.js';
import { listRecords, postRecord } from '../support/records.js';
import { openYardPhone } from '../support/yardFlows.js';

test('a coach books a guest weekly by name, is refused an overlap and cancels the series', async ({
  server,
  openPhone,
}) => {
  const { coach } = await createBookedLesson(server);
  const phone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  const { page } = phone;
  await phone.tapButton(/Coach diary 1 lesson left today/);
  await phone.tapButton('Add a slot');
  await expect(phone.getButton('Starts: 10:45')).toBeVisible();
  await phone.fillField('Riders', '3');
  await phone.selectOption('4 weeks');
  await phone.tapButton(/^Pupil/);
  await phone.selectOption('Annelie van der Merwe');
  await phone.tapButton('Save');

  await phone.tapButton(/10:45–11:30/);
  await phone.tapButton('Book a pupil');
  await page.getByRole('searchbox').fill('Mia Botha');
  await page.getByRole('switch').click();
  await phone.checkScreen('lessons-book-pupil');
  await phone.tapSheetButton(/Book “Mia Botha”/);
  await expect
    .poll(() => listRecords(coach, 'lesson-bookings'))
    .toHaveLength(9);
  await phone.checkScreen('lessons-slot');

  await phone.tapButton('Edit slot');
  await phone.pickTime('Starts', '10:30');
  await phone.tapButton('Save');
  await expect(page.getByText(/Overlaps your slot on/)).toBeVisible();
  await phone.checkScreen('lessons-slot-overlap');
  await phone.pickTime('Starts', '11:00');
  await phone.tapButton('Save');
  await expect(
    page.getByRole('heading', { name: '11:00–11:45' }),
  ).toBeVisible();
  await phone.tapButton('Back');
  await phone.checkScreen('lessons-diary');

  await phone.tapButton(/11:00–11:45/);
  await phone.tapButton('Cancel slot');
  await phone.tapSheetButton('This and all later weeks');
  await phone.confirmDialog('Cancel slots');
  await expect
    .poll(() => listStatuses(coach, 'lesson-bookings'))
    .toEqual(['booked', ...Array(8).fill('cancelled')]);
});

test("a coach writes a due report and finds it on the pupil's page beside shared rides", async ({
  server,
  openPhone,
}) => {
  const { coach, rider } = await createBookedLesson(server);
  const bookPastLesson = async dayOffset =>
    postBooking(coach, await postSlot(coach, { dayOffset }), {
      riderId: rider.id,
    });
  await postReport(coach, await bookPastLesson(-8));
  await bookPastLesson(-1);
  const ride = await postStraightRide(rider);
  await postRecord(rider, 'ride-shares', {
    rideId: ride.id,
    recipientId: coach.id,
  });
  const phone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  const { page } = phone;

  await phone.tapButton(/Coach diary .* 1 report to write/);
  await phone.selectHubTab(/^Reports/);
  await phone.checkScreen('lessons-due-reports');
  await phone.tapButton(/Annelie van der Merwe/);
  await expect(page.getByText('Steadier contact today.')).toBeVisible();
  await phone.fillField('How it went', 'Straighter on the centre line.');
  await phone.checkScreen('lessons-report-form-previous');
  await phone.tapButton('Save report');
  await expect(page.getByText('No reports to write')).toBeVisible();
  await expect
    .poll(() => listStatuses(coach, 'lesson-slots'))
    .toContain('completed');

  await phone.selectHubTab('Pupils');
  await phone.tapButton(/Annelie van der Merwe/);
  await expect(page.getByText('Straighter on the centre line.')).toBeVisible();
  await phone.checkScreen('lessons-pupil');
  await phone.selectHubTab('Shared rides');
  await expect(phone.getButton(/Storm/)).toBeVisible();
});

test('editing a report keeps the state of its remaining tasks', async ({
  server,
  openPhone,
}) => {
  const { coach, booking } = await createBookedLesson(server);
  await postReport(coach, booking);
  const phone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  const { page } = phone;
  await phone.tapButton(/^Teaching/);
  await phone.tapButton(/^Annelie van der Merwe/);
  await page.getByRole('checkbox').click();

  await phone.tapButton('Edit report');
  await phone.fillField('Task 1', 'Sitting trot');
  await phone.tapButton('Add a task');
  await phone.tapButton('Remove task 2');
  await phone.tapButton('Save report');

  await expect(
    page.getByRole('checkbox', { name: 'Sitting trot' }),
  ).toBeChecked();
});

test('a coach adds and deletes a guest', async ({ server, openPhone }) => {
  const { coach } = await createBookedLesson(server);
  const phone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  await phone.tapButton(/Coach diary/);
  await phone.selectHubTab('Pupils');
  await phone.tapButton('Add a pupil');
  await phone.fillField('Name', 'Mia Botha');
  await phone.fillField('Phone', '082 555 0142');
  await phone.tapSheetButton('Save');
  await expect.poll(() => listRecords(coach, 'guest-pupils')).toHaveLength(1);
  await phone.checkScreen('lessons-pupils');

  await phone.tapButton(/Mia Botha/);
  await expect(phone.getButton('Phone Mia Botha')).toBeVisible();
  await phone.checkScreen('lessons-guest');
  await phone.tapButton('Edit pupil');
  await phone.tapSheetButton('Delete');
  await phone.confirmDialog('Delete');
  await expect.poll(() => listRecords(coach, 'guest-pupils')).toEqual([]);
});

const createWeeklyLessons = async server => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider({ tier: 'free' });
  const [slot] = await postWeeklySlots(coach, 4);
  await postBooking(coach, slot, {
    riderId: rider.id,
    includesLaterSlots: true,
  });
  return { coach, rider };
};

test('a coach moves a weekly lesson in one edit', async ({
  server,
  openPhone,
}) => {
  const { coach, rider } = await createWeeklyLessons(server);
  const phone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  await phone.tapButton(/Coach diary/);
  await phone.tapButton(/10:00–10:45/);
  await phone.tapButton('Edit slot');
  await phone.pickTime('Starts', '10:30');
  await phone.page.getByRole('switch').click();
  await phone.checkScreen('lessons-slot-series-form');
  await phone.tapButton('Save');

  await expect
    .poll(() => listRecords(rider, 'lesson-bookings'))
    .toMatchObject(
      Array(4).fill({ startsAt: expect.stringContaining('T08:30') }),
    );
});

test('a Free pupil cancels all later weeks at once', async ({
  server,
  openPhone,
}) => {
  const { rider } = await createWeeklyLessons(server);
  const phone = await openYardPhone(openPhone, rider, PHONE_OPTIONS);
  await phone.tapButton(/Lesson with Priya Naidoo/);
  await phone.tapButton('Cancel booking');
  await phone.tapSheetButton('This and all later weeks');
  await phone.confirmDialog('Cancel bookings');

  await expect
    .poll(() => listStatuses(rider, 'lesson-bookings'))
    .toEqual(Array(4).fill('cancelled'));
});
