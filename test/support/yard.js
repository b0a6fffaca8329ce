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

  return {
    manager,
    stable,
    addRecord,
    addClient,
    addLinkedClient,
    addContract,
  };
};
