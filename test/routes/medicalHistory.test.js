import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { updateTier } from '../../server/queries/users.js';
import { downloadFile } from '../support/downloadFile.js';
import { FLU_BOOSTER, postHealthRecord } from '../support/health.js';
import { createOwnerAndMember } from '../support/horseShares.js';
import { extractPdfText } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const downloadHistory = (user, horse) =>
  downloadFile(server, user, `/api/horses/${horse.id}/medical-history`);

const downloadOwnHistory = async (entries, tier = 'basic') => {
  const { owner, horse } = await createOwnerAndMember(server);
  for (const entry of entries) {
    await postHealthRecord(owner, horse, entry);
  }
  await updateTier(server.database, owner.id, { tier });
  return downloadHistory(owner, horse);
};

test('a vaccination is listed with its date, disease, dose and practitioner', async () => {
  const { content } = await downloadOwnHistory([
    { ...FLU_BOOSTER, date: '2024-05-01', practitioner: 'Dr Müller' },
  ]);

  assert.match(
    await extractPdfText(content),
    /1 May 2024\s+Equine influenza · Booster\s+Dr Müller/,
  );
});

test("only the latest record's due date is listed", async () => {
  const { content } = await downloadOwnHistory([
    { date: '2024-01-01', nextDue: '2024-04-01' },
    { date: '2024-03-01', nextDue: '2024-04-12' },
  ]);

  assert.deepEqual((await extractPdfText(content)).match(/\d+ April 2024/g), [
    '12 April 2024',
  ]);
});

test('notes longer than a page are printed in full', async () => {
  const { content } = await downloadOwnHistory([
    { notes: 'Sound at trot.\n'.repeat(200) },
  ]);

  assert.equal(
    (await extractPdfText(content)).match(/Sound at trot/g).length,
    200,
  );
});

test('records entered before a downgrade can still be exported', async () => {
  assert.equal((await downloadOwnHistory([FLU_BOOSTER], 'free')).status, 200);
});

test('a Free owner without records is refused', async () => {
  assert.equal((await downloadOwnHistory([], 'free')).status, 403);
});

test("an unrelated user cannot download a horse's history", async () => {
  const { member, horse } = await createOwnerAndMember(server);

  assert.equal((await downloadHistory(member, horse)).status, 404);
});
