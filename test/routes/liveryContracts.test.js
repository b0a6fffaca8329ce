import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endExpiredContractsJob } from '../../server/jobs/endExpiredContracts.js';
import { revokeShare, shareHorse } from '../support/horseShares.js';
import {
  assertRefused,
  attemptCreate,
  listRecords,
  postHorse,
} from '../support/records.js';
import { createYard } from '../support/yard.js';
import { extractPdfText } from '../support/pdf.js';
import { setUpYardSuite, TODAY } from '../support/yardSuite.js';

const suite = setUpYardSuite();

const addContract = async values =>
  suite.yard.addContract(await suite.yard.addClient(), values);

const patchContract = (contract, changes) =>
  suite.yard.manager.api.patch(`/api/livery-contracts/${contract.id}`, changes);

const attemptCopy = ({ id: _id, ...contract }, changes) =>
  attemptCreate(suite.yard.manager, 'livery-contracts', {
    ...contract,
    isYardProfile: false,
    ...changes,
  });

test('a contract with a last day in the past is ended', async () => {
  const { body } = await patchContract(await addContract(), {
    endDate: '2030-03-09',
  });
  assert.equal(body.record.status, 'ended');
});

test('the job ends a contract on the day after its last day', async () => {
  await addContract({ endDate: TODAY });
  const getStatusOn = async date => {
    suite.setDate(date);
    await endExpiredContractsJob.run(suite.server.context);
    const [contract] = await listRecords(
      suite.yard.manager,
      'livery-contracts',
    );
    return contract.status;
  };
  assert.equal(await getStatusOn(TODAY), 'active');
  assert.equal(await getStatusOn('2030-03-11'), 'ended');
});

test('an active contract does not return to onboarding', async () => {
  const { body } = await patchContract(await addContract(), {
    status: 'onboarding',
  });
  assert.equal(body.record.status, 'active');
});

test('a contract cannot end before it starts', async () => {
  const { body } = await patchContract(await addContract(), {
    endDate: '2019-12-31',
  });
  assert.deepEqual(body.error.fields, {
    endDate: 'contract_ends_before_start',
  });
});

test('a horse cannot have two contracts on the same day', async () => {
  const contract = await addContract({ endDate: '2030-03-31' });
  assertRefused(
    await attemptCopy(contract, { startDate: '2030-03-31', endDate: null }),
    'contract_overlap',
  );
});

test("a horse's next contract may start the day after the last one", async () => {
  const contract = await addContract({ endDate: '2030-03-31' });
  const { status } = await attemptCopy(contract, {
    startDate: '2030-04-01',
    endDate: null,
  });
  assert.equal(status, 201);
});

test("a contract cannot name another yard's client", async () => {
  const otherClient = await (await createYard(suite.server)).addClient();
  assertRefused(
    await attemptCopy(await addContract(), { clientId: otherClient.id }),
    'client_not_found',
  );
});

test('a contract cannot name a horse that its owner has not shared', async () => {
  const horse = await postHorse(await suite.server.createUser());
  assertRefused(
    await attemptCopy(await addContract(), { horseId: horse.id }),
    'horse_not_found',
  );
});

test('a contract does not prolong access that came from a revoked share', async () => {
  const { manager } = suite.yard;
  const owner = await suite.server.createUser();
  const horse = await postHorse(owner);
  const share = await shareHorse(owner, horse, manager, 'stable');
  await addContract({ horseId: horse.id });
  await revokeShare(owner, share);
  assert.deepEqual(await listRecords(manager, 'horses'), []);
});

test("a shared horse cannot be claimed as the yard's profile", async () => {
  const owner = await suite.server.createUser();
  const horse = await postHorse(owner);
  await shareHorse(owner, horse, suite.yard.manager, 'stable');
  assertRefused(
    await attemptCopy(await addContract(), {
      horseId: horse.id,
      isYardProfile: true,
    }),
    'forbidden',
  );
});

test('a client with a contract cannot be deleted', async () => {
  const { clientId } = await addContract();
  assertRefused(
    await suite.yard.manager.api.delete(`/api/livery-clients/${clientId}`),
    'client_has_contracts',
  );
});

test('a Free client downloads their contract as a PDF', async () => {
  const { client, user } = await suite.yard.addLinkedClient();
  const contract = await suite.yard.addContract(client);
  const { headers, body } = await user.api.get(
    `/api/livery-contracts/${contract.id}/pdf`,
  );
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(body.subarray(0, 5).toString(), '%PDF-');
});

test('the PDF gives the current fee, then a later one', async () => {
  const contract = await suite.yard.addContract(await suite.yard.addClient(), {
    monthlyFeeCents: 6650_00,
    previousRates: [
      { type: 'full', monthlyFeeCents: 6200_00, lastMonth: '2030-03' },
    ],
  });
  const { body } = await suite.yard.manager.api.get(
    `/api/livery-contracts/${contract.id}/pdf`,
  );
  assert.match(
    await extractPdfText(body),
    /R6,200.*From 1 April 2030: Full livery at R6,650/s,
  );
});
