import { toSastDate } from '@hoofspoor/shared/dates.js';
import { greatest } from 'd3-array';
import { createRecord } from './createRecord.js';

const joinBoard = async ({ id, api }, groupId) => {
  const { body } = await api.get('/api/group-members');
  const membership = body.records.find(
    member => member.groupId === groupId && member.userId === id,
  );
  await api.patch(`/api/group-members/${membership.id}`, { isOnBoard: true });
};

/** The demo rides have already earned their medals. */
export const seedChallenges = async ({ accounts, groups }) => {
  const { api } = accounts.basic;
  const groupId = groups.friends.id;
  const postToGroup = (typeName, values) =>
    createRecord(accounts.basic, typeName, { groupId, ...values });

  for (const account of [accounts.free, accounts.basic, accounts.premium]) {
    await joinBoard(account, groupId);
  }
  await postToGroup('challenge-entries', {
    period: 'weekly',
    metric: 'distance',
  });
  await postToGroup('challenges', {
    title: 'Fit for the Magaliesberg',
    period: 'monthly',
    metric: 'duration',
    startDate: toSastDate(Date.now()),
    thresholds: { bronze: 3, silver: 6, gold: 10, platinum: 15 },
  });

  const { body } = await api.get('/api/medals');
  await postToGroup('feed-posts', {
    medalId: greatest(body.records, medal => medal.earnedAt).id,
    message: 'The early mornings are paying off.',
  });
};
