import { sort } from 'd3-array';
import { createRecord } from './createRecord.js';

const OUTRIDE_MESSAGES = {
  free: ['First canter along the dam wall. Still grinning!', null],
  basic: ['The spruit is low enough to cross again.', 'Beat the heat, just.'],
  premium: [null, 'The sand road has been graded. Lovely going.'],
};

const seedGroup = async ({ admin, members, announcement, ...values }) => {
  const group = await createRecord(admin, 'groups', values);
  for (const { api } of members) {
    await api.post('/api/groups/join', { inviteCode: group.inviteCode });
  }
  await createRecord(admin, 'announcements', {
    groupId: group.id,
    body: announcement,
  });
  return group;
};

const seedRidePosts = async ({ accounts, rides, database }, group) => {
  const posts = Object.entries(OUTRIDE_MESSAGES).flatMap(([tier, messages]) => {
    const outrides = rides[tier].filter(ride => !ride.isLesson);
    return messages.map((message, index) => ({
      author: accounts[tier],
      ride: outrides[index],
      message,
    }));
  });
  for (const post of sort(posts, ({ ride }) => ride.endedAt)) {
    await createRecord(post.author, 'feed-posts', {
      groupId: group.id,
      rideId: post.ride.id,
      message: post.message,
    });
  }
  await database.query(
    'UPDATE feed_posts SET created_at = rides.ended_at FROM rides WHERE rides.id = ride_id',
  );
};

/** Returns `groups.friends` and `groups.coaching`. */
export const seedGroups = async demo => {
  const { free, basic, premium, professional } = demo.accounts;
  const friends = await seedGroup({
    name: 'Sunday Outriders',
    kind: 'friends',
    admin: basic,
    members: [free, premium, professional],
    announcement:
      'We leave from the bottom gate at 06:30 on Sunday, before it gets hot. About 12 km, with coffee and rusks afterwards.',
  });
  const coaching = await seedGroup({
    name: 'Priya’s Pupils',
    kind: 'coaching',
    admin: professional,
    members: [free, basic],
    announcement:
      'Please send me one schooling ride before your next lesson, so that I can see how the homework is going.',
  });
  await seedRidePosts(demo, friends);
  await createRecord(basic, 'ride-shares', {
    rideId: demo.rides.basic[0].id,
    recipientId: professional.id,
    message: 'This week’s homework. The canter transitions felt much calmer.',
  });
  return { groups: { friends, coaching } };
};
