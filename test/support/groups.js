import assert from 'node:assert/strict';
import { HOUR_MS } from '@hoofspoor/shared/dates.js';
import { encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { METRES_PER_DEGREE } from '@hoofspoor/shared/track/geometry.js';
import { buildTrack } from '@hoofspoor/shared/track/buildTrack.js';
import { range } from 'd3-array';
import { postHorse, postRecord } from './records.js';

const RIDE_SPEED_MS = 4;
export const RIDE_START = { lat: -25.95, lng: 28.05 };

export const joinGroup = (user, inviteCode) =>
  user.api.post('/api/groups/join', { inviteCode });

/** Creates a group with one `admin` and one ordinary `member`. */
export const createTestGroup = async (server, values) => {
  const admin = await server.createUser({ displayName: 'Sipho Dlamini' });
  const member = await server.createUser({ displayName: 'Lerato Mokoena' });
  const group = await postRecord(admin, 'groups', {
    name: 'Sunday Outriders',
    kind: 'friends',
    ...values,
  });
  assert.equal((await joinGroup(member, group.inviteCode)).status, 200);
  return { admin, member, group };
};

export const getMemberPath = async (user, group) => {
  const { body } = await user.api.get('/api/group-members');
  const { id } = body.records.find(
    record => record.groupId === group.id && record.userId === user.id,
  );
  return `/api/group-members/${id}`;
};

export const listFeedPosts = async (user, group) =>
  (await user.api.get(`/api/groups/${group.id}/feed`)).body.posts;

/** Saves a recorded ride on a new horse, due north from RIDE_START. */
export const postStraightRide = async (
  user,
  { lengthM = 2000, ...values } = {},
) => {
  const startT = Date.now() - HOUR_MS;
  const fixes = range(lengthM / RIDE_SPEED_MS + 1).map(second => ({
    t: startT + second * 1000,
    lat: RIDE_START.lat + (second * RIDE_SPEED_MS) / METRES_PER_DEGREE,
    lng: RIDE_START.lng,
    altM: 1500,
    speedMs: RIDE_SPEED_MS,
    accuracyM: 4,
  }));
  return postRecord(user, 'rides', {
    horseId: (await postHorse(user)).id,
    source: 'recorded',
    track: encodeTrack(buildTrack([{ startT, endT: fixes.at(-1).t, fixes }])),
    ...values,
  });
};
