import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  toSastDate,
  toSastInstant,
} from '@hoofspoor/shared/dates.js';
import { sort } from 'd3-array';
import { createRecord } from './createRecord.js';

const WEEK_OFFSETS = [-3, -2, -1, 0, 1, 2];
const GUESTS = [
  { name: 'Mia Botha', phone: '082 555 0142' },
  { name: 'Zanele Khumalo', phone: '073 555 0187' },
  { name: 'Ethan Pillay' },
];

// Oldest first; every task but those of the last report is done.
const REPORTS_BY_TIER = {
  basic: [
    {
      summary:
        'A good start. He falls in on the left rein, so keep your inside leg at the girth and look around the turn.',
      tasks: [
        {
          text: 'Spiral in and out on a 20 m circle, both reins',
          exerciseId: 'spiral-circles',
        },
      ],
    },
    {
      summary:
        'Much straighter today. The trot rushes after a canter: sit tall, breathe out and half-halt before you ask.',
      tasks: [{ text: 'Ten trot to canter transitions on each rein' }],
    },
    {
      summary:
        'Your best canter work yet, with a steady contact. Next week we add poles.',
      tasks: [
        { text: 'Five minutes without stirrups in every ride' },
        {
          text: 'Three-loop serpentines in trot',
          exerciseId: 'three-loop-serpentine',
        },
        { text: 'One relaxed outride' },
      ],
    },
  ],
  free: [
    {
      summary:
        'Lovely soft hands. Your heels come up in rising trot, so let your weight drop through your ankles.',
      tasks: [{ text: 'Light seat for one long side, then rest' }],
    },
    {
      summary:
        'You found the right diagonal without looking down. Well done on your first cross pole!',
      tasks: [
        {
          text: 'Count the trot rhythm aloud over three poles',
          exerciseId: 'trot-poles',
        },
      ],
    },
  ],
};

const seedSeries = async (
  coach,
  { dayOffset, time, pupils = [], ...values },
) => {
  const seriesId = randomUUID();
  const slots = [];
  for (const weekOffset of WEEK_OFFSETS) {
    const date = addDaysToDate(
      toSastDate(Date.now()),
      dayOffset + weekOffset * 7,
    );
    slots.push(
      await createRecord(coach, 'lesson-slots', {
        seriesId,
        startsAt: toSastInstant(date, time),
        durationMin: 45,
        venue: 'Dressage arena',
        capacity: 1,
        ...values,
      }),
    );
  }
  for (const pupil of pupils) {
    await createRecord(coach, 'lesson-bookings', {
      slotId: slots[0].id,
      includesLaterSlots: true,
      ...pupil,
    });
  }
  for (const slot of slots.slice(0, WEEK_OFFSETS.indexOf(0))) {
    await coach.api.post(`/api/lesson-slots/${slot.id}/complete`);
  }
};

const listBookings = async rider => {
  const { body } = await rider.api.get('/api/lesson-bookings');
  return sort(body.records, booking => booking.startsAt);
};

const assignHorse = async (rider, horse) => {
  for (const { id } of await listBookings(rider)) {
    await rider.api.patch(`/api/lesson-bookings/${id}`, { horseId: horse.id });
  }
};

const seedReports = async (coach, rider, reportTexts) => {
  const bookings = await listBookings(rider);
  const reports = [];
  for (const [index, { summary, tasks }] of reportTexts.entries()) {
    reports.push(
      await createRecord(coach, 'lesson-reports', {
        bookingId: bookings[index].id,
        summary,
        homework: tasks.map(task => ({ id: randomUUID(), ...task })),
      }),
    );
  }
  for (const report of reports.slice(0, -1)) {
    for (const task of report.homework) {
      await rider.api.post(`/api/lesson-reports/${report.id}/task-state`, {
        taskId: task.id,
        isDone: true,
      });
    }
  }
};

export const seedLessons = async ({ accounts, horses }) => {
  const coach = accounts.professional;
  const buildRiderValues = tier => ({ riderId: accounts[tier].id });
  const guests = [];
  for (const values of GUESTS) {
    const guest = await createRecord(coach, 'guest-pupils', values);
    guests.push({ guestId: guest.id });
  }

  const weeklySeries = [
    { dayOffset: 0, time: '14:30', pupils: [guests[0]] },
    { dayOffset: 0, time: '15:15', pupils: [buildRiderValues('basic')] },
    { dayOffset: 0, time: '16:00' },
    {
      dayOffset: 1,
      time: '08:00',
      durationMin: 60,
      capacity: 4,
      venue: 'Jumping arena',
      pupils: [buildRiderValues('free'), guests[1], guests[2]],
    },
    { dayOffset: 4, time: '16:00' },
  ];
  for (const series of weeklySeries) {
    await seedSeries(coach, series);
  }
  for (const [tier, reportTexts] of Object.entries(REPORTS_BY_TIER)) {
    await assignHorse(accounts[tier], horses[tier][0]);
    await seedReports(coach, accounts[tier], reportTexts);
  }
};
