import {
  MINUTE_MS,
  addDaysToDate,
  toSastDate,
  toSastInstant,
} from '@hoofspoor/shared/dates.js';
import { encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { createRandom } from '../simulation/random.js';
import { simulateTrack } from '../simulation/simulateTrack.js';
import { createRecord } from './createRecord.js';

const HISTORY_DAY_COUNT = 84;
// Older rides are manual, because simulating their tracks would slow the first start.
const RECORDED_DAY_COUNT = 21;
const DAYS_BETWEEN_RIDES = { free: 4, basic: 1.5, premium: 4, professional: 3 };

const RIDE_TEMPLATES = [
  {
    time: '06:40',
    minutes: 52,
    notes:
      'Outride along the spruit. Forward and relaxed, and only one look at the guinea fowl.',
  },
  {
    time: '16:15',
    minutes: 42,
    isLesson: true,
    notes:
      'Transitions in the open. Keep the outside rein and ride up into canter.',
  },
  { time: '07:05', minutes: 35 },
  {
    time: '06:20',
    minutes: 68,
    notes: 'Hill work on the sand road. Recovered well within ten minutes.',
  },
  { time: '17:10', minutes: 30 },
];

const buildRideFigures = ({ daysAgo, seed, startT, durationS, random }) =>
  daysAgo < RECORDED_DAY_COUNT
    ? {
        source: 'recorded',
        track: encodeTrack(simulateTrack({ seed, startT, durationS })),
      }
    : {
        source: 'manual',
        startedAt: new Date(startT).toISOString(),
        durationS: 60 * Math.round(durationS / 60),
        distanceM:
          100 * Math.round((durationS * random.sampleBetween(2.2, 3.1)) / 100),
      };

const seedAccountRides = async ({
  account,
  horses,
  daysBetweenRides,
  accountSeed,
}) => {
  const random = createRandom(accountSeed);
  const rides = [];
  for (let index = 0; index * daysBetweenRides < HISTORY_DAY_COUNT; index++) {
    const { time, minutes, ...details } =
      RIDE_TEMPLATES[index % RIDE_TEMPLATES.length];
    const daysAgo = Math.floor(index * daysBetweenRides);
    const date = addDaysToDate(toSastDate(Date.now()), -daysAgo);
    const startT =
      Date.parse(toSastInstant(date, time)) +
      Math.round(random.sampleBetween(0, 20)) * MINUTE_MS;
    const durationS = Math.round(
      minutes * 60 * random.sampleBetween(0.85, 1.15),
    );
    if (startT + durationS * 1000 < Date.now()) {
      const ride = await createRecord(account, 'rides', {
        horseId: horses[index % horses.length].id,
        ...details,
        ...buildRideFigures({
          daysAgo,
          seed: accountSeed * 100 + index,
          startT,
          durationS,
          random,
        }),
      });
      rides.push(ride);
    }
  }
  return rides;
};

/** Returns `rides.<tier>`: that account's rides, newest first. */
export const seedRides = async ({ accounts, horses }) => {
  const rides = {};
  for (const [index, tier] of Object.keys(DAYS_BETWEEN_RIDES).entries()) {
    rides[tier] = await seedAccountRides({
      account: accounts[tier],
      horses: horses[tier],
      daysBetweenRides: DAYS_BETWEEN_RIDES[tier],
      accountSeed: index + 1,
    });
  }
  return { rides };
};
