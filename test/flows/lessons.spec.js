import { findExercise } from '@hoofspoor/shared/exercises/index.js';
import { updateTier } from '../../server/queries/users.js';
import { expect, test } from '../support/flows.js';
import {
  createBookedLesson,
  createCoachingGroup,
  listStatuses,
  PHONE_OPTIONS,
  postBooking,
  postReport,
  postSlot,
} from '../support/lessons.js';
import { postHorse } from '../support/records.js';
import { openYardPhone } from '../support/yardFlows.js';

const EXERCISE = findExercise('shoulder-in');

const openLessons = async phone => {
  await phone.openTab('You');
  await phone.tapButton(/^Lessons/);
};

test('acceptance lessons: a coach opens a slot, a rider books it, reads the report and ticks the homework', async ({
  server,
  openPhone,
}) => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  await postHorse(rider);
  await postHorse(rider, { name: 'Pepper' });

  const coachPhone = await openYardPhone(openPhone, coach, PHONE_OPTIONS);
  await coachPhone.tapButton(/Coach diary/);
  await expect(coachPhone.page.getByText('Nothing on this day')).toBeVisible();
  await coachPhone.checkScreen('lessons-diary-empty');
  await coachPhone.tapButton('Add a slot');
  await coachPhone.pickTime('Starts', '10:00');
  await coachPhone.fillField('Venue', 'Top arena');
  await coachPhone.selectOption('4 weeks');
  await coachPhone.checkScreen('lessons-slot-form');
  await coachPhone.tapButton('Save');

  const riderPhone = await openYardPhone(openPhone, rider, PHONE_OPTIONS);
  await openLessons(riderPhone);
  await riderPhone.tapButton('Book a lesson');
  await expect(riderPhone.getButton(/10:00–10:45/)).toHaveCount(4);
  await riderPhone.checkScreen('lessons-open-slots');
  await riderPhone
    .getButton(/10:00–10:45/)
    .first()
    .click();
  await riderPhone.selectOption('Storm');
  await riderPhone.checkScreen('lessons-booking-sheet');
  await riderPhone.tapSheetButton('Book this lesson');
  await expect(
    riderPhone.page.getByText('Confirmed', { exact: true }),
  ).toBeVisible();
  await riderPhone.openTab('Week');
  await expect(
    riderPhone.getButton(/^Lesson with Priya Naidoo Storm · 10:00/),
  ).toBeVisible();

  await coachPhone.tapButton('Back');
  await coachPhone.tapButton(/^Teaching Annelie van der Merwe/);
  await coachPhone.setAirplaneMode(true);
  await coachPhone.tapButton('Write report for Annelie van der Merwe');
  await coachPhone.fillField('How it went', 'A much steadier canter today.');
  await coachPhone.tapButton('Add a task');
  await coachPhone.fillField('Task 1', 'Ride without stirrups');
  await coachPhone.tapButton('From the library');
  await coachPhone.page.getByRole('searchbox').fill('shoulder');
  await coachPhone.checkScreen('lessons-exercise-picker');
  await coachPhone.tapSheetButton(new RegExp(`^${EXERCISE.title}`));
  await coachPhone.checkScreen('lessons-report-form');
  await coachPhone.tapButton('Save report');
  await coachPhone.tapButton(/^Annelie van der Merwe Storm Report/);
  await coachPhone.setAirplaneMode(false);

  const taskQuery = { name: 'Ride without stirrups' };
  await expect(riderPhone.getButton(/^Homework/)).toBeVisible();
  await riderPhone.tapButton(/^Lesson with Priya Naidoo/);
  await expect(
    riderPhone.page.getByText('A much steadier canter today.'),
  ).toBeVisible();
  await riderPhone.page.getByRole('checkbox', taskQuery).click();
  await expect(coachPhone.page.getByRole('checkbox', taskQuery)).toBeChecked();
  await riderPhone.checkScreen('lessons-report');
  await riderPhone.tapButton(`Open exercise: ${EXERCISE.title}`);
  await expect(riderPhone.page.getByText(EXERCISE.steps[0])).toBeVisible();
});

test('a booking made offline is refused if the slot filled up meanwhile', async ({
  server,
  openPhone,
}) => {
  const { coach, addRider } = await createCoachingGroup(server);
  const slot = await postSlot(coach);
  const phone = await openYardPhone(openPhone, await addRider(), PHONE_OPTIONS);
  const { page } = phone;
  await openLessons(phone);
  await phone.tapButton('Book a lesson');
  await phone.tapButton(/10:00–10:45/);
  await phone.setAirplaneMode(true);
  await phone.tapSheetButton('Book this lesson');
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await phone.checkScreen('lessons-booking-offline');

  await postBooking(await addRider(), slot);
  await phone.setAirplaneMode(false);

  await expect(
    page.getByText(/^Someone else took the last place/),
  ).toBeVisible();
  await phone.checkScreen('lessons-booking-refused');
  await phone.tapButton('Choose another time');
  await expect(page.getByText('No open slots')).toBeVisible();
});

test('a Free pupil can cancel a lesson but not book one', async ({
  server,
  openPhone,
}) => {
  const { coach, rider } = await createBookedLesson(server);
  const pastSlot = await postSlot(coach, { dayOffset: -6, time: '15:00' });
  await postReport(
    coach,
    await postBooking(coach, pastSlot, { riderId: rider.id }),
  );
  await updateTier(server.database, rider.id, { tier: 'free' });
  const phone = await openYardPhone(openPhone, rider, PHONE_OPTIONS);
  await openLessons(phone);
  await expect(phone.page.getByText('Past lessons')).toBeVisible();
  await phone.checkScreen('lessons-rider');

  await phone.tapButton(/10:00 Priya Naidoo/);
  await phone.tapButton('Cancel booking');
  await phone.confirmDialog('Cancel booking');
  await expect
    .poll(() => listStatuses(rider, 'lesson-bookings'))
    .toEqual(['booked', 'cancelled']);

  await phone.tapButton('Back');
  await phone.tapButton('Book a lesson');
  await expect(phone.page.getByText('Book your own lessons')).toBeVisible();
  await phone.checkScreen('lessons-booking-locked');
});

test('a new Basic rider is told how to get a coach, and finds the diary locked', async ({
  server,
  openPhone,
}) => {
  const rider = await server.createUser({ tier: 'basic' });
  const phone = await openYardPhone(openPhone, rider);
  const { page } = phone;
  await phone.openTab('You');
  await phone.tapButton(/^Coach diary/);
  await expect(page.getByText('Run your lessons from one diary')).toBeVisible();
  await phone.checkScreen('lessons-diary-locked');
  await phone.tapButton('Back');

  await phone.tapButton(/^Lessons/);
  await expect(page.getByText('No lessons yet')).toBeVisible();
  await phone.checkScreen('lessons-empty');
  await phone.tapButton('Book a lesson');
  await expect(page.getByText(/invite code and join it/)).toBeVisible();
  await phone.checkScreen('lessons-no-coach');
});

test('the development timeline lists newest first and filters by horse', async ({
  server,
  openPhone,
}) => {
  const { coach, addRider } = await createCoachingGroup(server);
  const rider = await addRider();
  for (const [name, dayOffset] of [
    ['Storm', -40],
    ['Pepper', -2],
  ]) {
    const horse = await postHorse(rider, { name });
    const slot = await postSlot(coach, { dayOffset });
    const booking = await postBooking(coach, slot, { riderId: rider.id });
    await rider.api.patch(`/api/lesson-bookings/${booking.id}`, {
      horseId: horse.id,
    });
    await postReport(coach, booking);
  }
  const phone = await openYardPhone(openPhone, rider);
  await phone.openTab('You');
  await phone.tapButton(/^Development/);
  await expect(phone.getButton(/^Lesson with/)).toHaveText([/Pepper/, /Storm/]);
  await phone.checkScreen('lessons-development');

  await phone.selectOption('Storm');

  await expect(phone.getButton(/^Lesson with/)).toHaveText([/Storm/]);
});
