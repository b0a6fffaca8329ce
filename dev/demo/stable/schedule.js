import { addDaysToDate, toSastInstant } from '@hoofspoor/shared/dates.js';

const ARENAS = [
  {
    name: 'Dressage arena',
    description: '20 × 60 m, sand and fibre',
    openingTime: '06:00',
    closingTime: '19:00',
  },
  {
    name: 'Jumping arena',
    description: '40 × 70 m, floodlit',
    openingTime: '06:00',
    closingTime: '20:00',
  },
];

// [account tier, arena index, days from today, start time, end time, note]
const BOOKINGS = [
  ['premium', 0, 0, '07:00', '08:00', 'Schooling'],
  ['free', 0, 0, '16:00', '17:00', null],
  ['premium', 1, 0, '17:30', '18:30', 'Pony club lesson'],
  ['free', 1, 1, '09:00', '10:00', 'Gridwork'],
  ['premium', 0, 2, '07:00', '08:00', 'Schooling'],
  ['free', 0, 4, '16:30', '17:15', null],
];

const EVENTS = [
  {
    dayOffset: 1,
    title: 'Hay delivery',
    time: '08:00',
    isVisibleToYard: false,
  },
  {
    dayOffset: 3,
    title: 'Farrier day',
    time: '07:30',
    isVisibleToYard: true,
    notes: 'Add your horse to the list in the tack room by the evening before.',
  },
  {
    dayOffset: 12,
    title: 'Training show',
    time: '08:00',
    isVisibleToYard: true,
    notes: 'Classes from poles to 90 cm.',
  },
];

export const seedSchedule = async ({ accounts, horses, addRecord, today }) => {
  const arenas = [];
  for (const values of ARENAS) {
    arenas.push(await addRecord('arenas', values));
  }
  const buildTimes = (dayOffset, startTime, endTime) => {
    const date = addDaysToDate(today, dayOffset);
    return {
      startsAt: toSastInstant(date, startTime),
      endsAt: toSastInstant(date, endTime),
    };
  };
  for (const [
    tier,
    arenaIndex,
    dayOffset,
    startTime,
    endTime,
    note,
  ] of BOOKINGS) {
    await addRecord(
      'arena-bookings',
      {
        arenaId: arenas[arenaIndex].id,
        horseId: horses[tier][arenaIndex].id,
        note,
        ...buildTimes(dayOffset, startTime, endTime),
      },
      accounts[tier],
    );
  }
  await addRecord('arena-bookings', {
    arenaId: arenas[0].id,
    kind: 'block',
    note: 'Harrowing and watering',
    ...buildTimes(0, '12:00', '13:30'),
  });
  for (const { dayOffset, ...values } of EVENTS) {
    await addRecord('yard-events', {
      ...values,
      date: addDaysToDate(today, dayOffset),
    });
  }
};
