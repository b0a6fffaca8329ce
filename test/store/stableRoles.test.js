import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arenaBookingType } from '@hoofspoor/shared/arenas.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { stableType } from '@hoofspoor/shared/stables.js';
import { getRelativeDate } from '../support/dates.js';
import { setUpStoreSuite } from '../support/storeSuite.js';
import {
  buildBookingValues,
  createYard,
  STABLE_VALUES,
} from '../support/yard.js';

const suite = setUpStoreSuite();

const syncManagerOnlyData = async phone => {
  await phone.sync();
  const [stable] = await phone.store.listRecords(stableType);
  const [booking] = await phone.store.listRecords(arenaBookingType);
  return {
    bankAccountNumber: stable.bankAccountNumber,
    riderName: booking.userName,
    contractCount: await phone.store.countRecords(liveryContractType),
  };
};

test("a removed manager's phone drops what only managers may see", async () => {
  const yard = await createYard(suite.server);
  await yard.addContract(await yard.addClient());
  await yard.addRecord(
    'arena-bookings',
    buildBookingValues(
      await yard.addArena(),
      getRelativeDate(1),
      '10:00',
      '11:00',
    ),
  );
  const member = await yard.addGroupMember();
  const staff = await yard.addRecord('stable-staff', { userId: member.id });
  const phone = await suite.openPhone(member);
  assert.deepEqual(await syncManagerOnlyData(phone), {
    bankAccountNumber: STABLE_VALUES.bankAccountNumber,
    riderName: 'Sipho Dlamini',
    contractCount: 1,
  });

  await yard.manager.api.delete(`/api/stable-staff/${staff.id}`);

  assert.deepEqual(await syncManagerOnlyData(phone), {
    bankAccountNumber: null,
    riderName: null,
    contractCount: 0,
  });
});
