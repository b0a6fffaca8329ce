import { toSastInstant } from '@hoofspoor/shared/dates.js';
import { postHorse, postRecord } from './records.js';

export const STABLE_VALUES = {
  name: 'Kiepersol Stables',
  address: '14 Maple Road\nKyalami\n1684',
  phone: '011 555 0142',
  vatNumber: '4123456789',
  bankName: 'FNB',
  bankAccountName: 'Kiepersol Stables',
  bankAccountNumber: '62001234567',
  bankBranchCode: '250655',
};

export const buildBookingValues = (arena, date, startTime, endTime) => ({
  arenaId: arena.id,
  startsAt: toSastInstant(date, startTime),
  endsAt: toSastInstant(date, endTime),
});

/** Functions that add to `stable` as its `manager`. */
export const createYardApi = (server, manager, stable) => {
  /** Creates a record of this stable as its manager. */
  const addRecord = (typeName, values) =>
    postRecord(manager, typeName, { stableId: stable.id, ...values });

  const addClient = values =>
    addRecord('livery-clients', { name: 'Zoë le Roux', ...values });

  /** Returns `{client, user}`: a client whose Free account is already linked. */
  const addLinkedClient = async ({
    name = 'Lerato Mokoena',
    ...values
  } = {}) => {
    const user = await server.createUser({ displayName: name });
    const client = await addClient({ name, ...values });
    await server.database.query(
      'UPDATE livery_clients SET user_id = $2, email = $3 WHERE id = $1',
      [client.id, user.id, user.email],
    );
    return { client: { ...client, userId: user.id, email: user.email }, user };
  };

  /** An active contract. Without a `horseId` the yard creates the horse's profile. */
  const addContract = async (
    client,
    { horseName = 'Storm', horseId, ...values } = {},
  ) =>
    addRecord('livery-contracts', {
      clientId: client.id,
      horseId: horseId ?? (await postHorse(manager, { name: horseName })).id,
      horseName,
      isYardProfile: !horseId,
      type: 'full',
      monthlyFeeCents: 6200_00,
      startDate: '2020-01-01',
      status: 'active',
      ...values,
    });

  /** Returns a user who is in the yard group but is not a client. */
  const addGroupMember = async ({ isAdmin = false, ...userOptions } = {}) => {
    const user = await server.createUser(userOptions);
    await server.database.query(
      'INSERT INTO group_members (group_id, user_id, is_admin) VALUES ($1, $2, $3)',
      [stable.groupId, user.id, isAdmin],
    );
    return user;
  };

  const addFeedItem = values =>
    addRecord('feed-items', {
      name: '12% meal',
      packKind: 'bag',
      packKg: 40,
      reorderPackCount: 2,
      ...values,
    });

  const addFeedPlan = (item, values) =>
    addRecord('feed-plans', {
      feedItemId: item.id,
      amountPerFeedKg: 2,
      meals: ['morning', 'evening'],
      ...values,
    });

  const addArena = values =>
    addRecord('arenas', {
      name: 'Dressage arena',
      openingTime: '06:00',
      closingTime: '19:00',
      ...values,
    });

  return {
    manager,
    stable,
    addRecord,
    addClient,
    addLinkedClient,
    addContract,
    addGroupMember,
    addFeedItem,
    addFeedPlan,
    addArena,
  };
};

/** Creates a Premium manager with a stable. `stableValues` override STABLE_VALUES. */
export const createYard = async (server, stableValues) => {
  const manager = await server.createUser({
    tier: 'premium',
    displayName: 'Sipho Dlamini',
  });
  const stable = await postRecord(manager, 'stables', {
    ...STABLE_VALUES,
    ...stableValues,
  });
  return createYardApi(server, manager, stable);
};
