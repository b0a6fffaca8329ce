import assert from 'node:assert/strict';
import { test } from 'node:test';
import { horseType } from '@hoofspoor/shared/horses.js';
import fc from 'fast-check';
import { listRecords } from '../support/records.js';
import { setUpStoreSuite } from '../support/storeSuite.js';

const suite = setUpStoreSuite();

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'create',
    'update',
    'update',
    'update',
    'delete',
    'setNetwork',
    'sync',
    'sync',
    'restart',
  ),
  horseIndex: fc.nat(5),
  field: fc.constantFrom('name', 'colour', 'notes'),
  value: fc.stringMatching(/^[A-Za-z]{1,8}$/),
  networkMode: fc.constantFrom(
    'online',
    'online',
    'offline',
    'replyLost',
    'serverError',
  ),
});

const runStep = async (phone, step, expectedIds) => {
  const horses = await phone.store.listRecords(horseType, { index: 'byName' });
  const horse = horses[step.horseIndex % horses.length];
  if (step.action === 'setNetwork') {
    phone.network.mode = step.networkMode;
  } else if (step.action === 'sync') {
    await phone.sync();
  } else if (step.action === 'restart') {
    await phone.restartApp();
  } else if (step.action === 'create' || !horse) {
    expectedIds.add(
      (
        await phone.store.createRecord(horseType, {
          name: step.value,
          sex: 'mare',
        })
      ).id,
    );
  } else if (step.action === 'update') {
    await phone.store.updateRecord(horseType, horse, {
      [step.field]: step.value,
    });
  } else {
    await phone.store.deleteRecord(horseType, horse);
    expectedIds.delete(horse.id);
  }
};

test('two phones agree with the server after random edits, outages and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
      async steps => {
        const { user, phone: firstPhone } = await suite.createUserWithPhone();
        const phones = [firstPhone, await suite.openPhone(user)];
        const expectedIds = new Set();

        for (const step of steps) {
          await runStep(phones[step.phoneIndex], step, expectedIds);
        }
        for (const phone of [...phones, ...phones]) {
          phone.network.mode = 'online';
          await phone.sync();
        }

        const serverHorses = await listRecords(user, 'horses');
        assert.deepEqual(
          new Set(serverHorses.map(horse => horse.id)),
          expectedIds,
        );
        for (const phone of phones) {
          assert.deepEqual(
            await phone.store.listRecords(horseType),
            serverHorses,
          );
        }
      },
    ),
    { seed: 20270108, numRuns: 12, endOnFailure: true },
  ));
