import assert from 'node:assert/strict';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { getMemberPath } from './groups.js';
import { listRecords, postHorse, postRecord } from './records.js';

/** 10:00 SAST on a Wednesday, in the week of 9 to 15 March 2026. */
export const MIDWEEK_INSTANT = '2026-03-11T08:00:00.000Z';

export const getHorseId = async user =>
  ((await listRecords(user, 'horses'))[0] ?? (await postHorse(user))).id;

/** Saves a manual ride at 15 km/h. */
export const postDistanceRide = async (
  user,
  distanceKm,
  startedAt = MIDWEEK_INSTANT,
) =>
  postRecord(user, 'rides', {
    horseId: await getHorseId(user),
    startedAt,
    distanceM: distanceKm * 1000,
    durationS: Math.round(distanceKm * 240),
  });

export const postCurrentRide = (user, distanceKm) =>
  postDistanceRide(user, distanceKm, new Date().toISOString());

export const buildChallengeValues = (group, values) => ({
  groupId: group.id,
  title: 'Summer fitness',
  period: 'weekly',
  metric: 'distance',
  startDate: toSastDate(Date.now()),
  thresholds: { bronze: 5, silver: 10, gold: 15, platinum: 18 },
  ...values,
});

export const postChallenge = (admin, group, values) =>
  postRecord(admin, 'challenges', buildChallengeValues(group, values));

export const postChallengeEntry = (admin, group) =>
  postRecord(admin, 'challenge-entries', {
    groupId: group.id,
    period: 'weekly',
    metric: 'distance',
  });

export const joinBoard = async (user, group) => {
  const { status } = await user.api.patch(await getMemberPath(user, group), {
    isOnBoard: true,
  });
  assert.equal(status, 200);
};

export const listMedalLevels = async user =>
  (await listRecords(user, 'medals')).map(medal => medal.level);
