import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { SHARE_ROLES } from '@hoofspoor/shared/horseShares.js';
import { createEmail } from '../support/accounts.js';
import { getRelativeDate } from '../support/dates.js';
import { postHealthRecord } from '../support/health.js';
import { attachPhoto } from '../support/accountData.js';
import {
  buildManualRide,
  createOwnerAndMember,
  inviteToHorse,
  postManualRide,
  revokeShare,
  shareHorse,
} from '../support/horseShares.js';
import { startTestServer } from '../support/testServer.js';

const ROLES = [
  'owner',
  'co_owner',
  'rider',
  'stable',
  'pending',
  'revoked',
  'unrelated user',
];

// One HTTP status for each of ROLES, in the same order.
const EXPECTED_STATUSES = {
  readProfile: [200, 200, 200, 200, 404, 404, 404],
  readPhoto: [200, 200, 200, 200, 404, 404, 404],
  editProfile: [200, 200, 403, 403, 404, 404, 404],
  deleteHorse: [200, 403, 403, 403, 404, 404, 404],
  readShare: [200, 200, 200, 200, 404, 404, 404],
  inviteMember: [201, 403, 403, 403, 404, 404, 404],
  changeRole: [200, 403, 403, 403, 404, 404, 404],
  revokeMember: [200, 403, 403, 403, 404, 404, 404],
  offerTransfer: [201, 403, 403, 403, 404, 404, 404],
  addRide: [201, 201, 201, 403, 404, 404, 404],
  readTeammateRide: [200, 200, 200, 200, 404, 404, 404],
  editTeammateRide: [403, 403, 403, 403, 404, 404, 404],
  deleteTeammateRide: [403, 403, 403, 403, 404, 404, 404],
  addCare: [201, 201, 201, 201, 404, 404, 404],
  editOwnCare: [200, 200, 200, 200, 404, 404, 404],
  deleteOwnCare: [200, 200, 200, 200, 404, 404, 404],
  readTeammateCare: [200, 200, 200, 200, 404, 404, 404],
  editTeammateCare: [200, 200, 403, 200, 404, 404, 404],
  deleteTeammateCare: [200, 200, 403, 200, 404, 404, 404],
  completeReminder: [200, 200, 200, 200, 404, 404, 404],
  exportMedicalHistory: [200, 200, 200, 200, 404, 404, 404],
  addNote: [201, 201, 201, 201, 404, 404, 404],
};

const NEXT_DUE = getRelativeDate(10);
const NOTES_EDIT = { notes: 'Edited' };

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

/** Returns a new horse and its `owner`, and an `actor` who has `role` on it. */
const createFixture = async role => {
  const { owner, member, horse } = await createOwnerAndMember(server);
  if (SHARE_ROLES.includes(role)) {
    await shareHorse(owner, horse, member, role);
  } else if (role === 'pending') {
    await inviteToHorse(owner, horse, member.email, 'co_owner');
  } else if (role === 'revoked') {
    const share = await shareHorse(owner, horse, member, 'co_owner');
    await revokeShare(owner, share);
  }
  return { owner, horse, actor: role === 'owner' ? owner : member };
};

const addTeammate = async ({ owner, horse }) => {
  const teammate = await server.createUser();
  return { teammate, share: await shareHorse(owner, horse, teammate) };
};

// Each of these takes a fixture and returns the API path of the action's target.

const getHorsePath = ({ horse }) => `/api/horses/${horse.id}`;

const getHistoryPath = fixture => `${getHorsePath(fixture)}/medical-history`;

const createPhoto = async ({ owner, horse }) => {
  const photoKey = await attachPhoto(owner, 'horses', horse);
  return `/api/photos/${photoKey}/full`;
};

const createTeammateShare = async fixture => {
  const { share } = await addTeammate(fixture);
  return `/api/horse-shares/${share.id}`;
};

const createTeammateRide = async fixture => {
  const { teammate } = await addTeammate(fixture);
  const ride = await postManualRide(teammate, fixture.horse);
  return `/api/rides/${ride.id}`;
};

const createTeammateCare = async fixture => {
  const { teammate } = await addTeammate(fixture);
  const { id } = await postHealthRecord(teammate, fixture.horse, {
    nextDue: NEXT_DUE,
  });
  return `/api/health-records/${id}`;
};

// SQL sets the author, so that roles without access also have a record of their own.
const createOwnCare = async ({ owner, horse, actor }) => {
  const { id } = await postHealthRecord(owner, horse);
  await server.database.query(
    'UPDATE health_records SET author_id = $2 WHERE id = $1',
    [id, actor.id],
  );
  return `/api/health-records/${id}`;
};

const defineRequest = (method, preparePath, body) => async fixture =>
  fixture.actor.api[method](await preparePath(fixture), body);

const sendCreation = ({ actor, horse }, path, values) =>
  actor.api.post(path, { id: randomUUID(), horseId: horse.id, ...values });

const REQUESTS = {
  readProfile: defineRequest('get', getHorsePath),
  readPhoto: defineRequest('get', createPhoto),
  editProfile: defineRequest('patch', getHorsePath, NOTES_EDIT),
  deleteHorse: defineRequest('delete', getHorsePath),
  readShare: defineRequest('get', createTeammateShare),
  changeRole: defineRequest('patch', createTeammateShare, { role: 'stable' }),
  revokeMember: defineRequest('delete', createTeammateShare),
  readTeammateRide: defineRequest('get', createTeammateRide),
  editTeammateRide: defineRequest('patch', createTeammateRide, NOTES_EDIT),
  deleteTeammateRide: defineRequest('delete', createTeammateRide),
  editOwnCare: defineRequest('patch', createOwnCare, NOTES_EDIT),
  deleteOwnCare: defineRequest('delete', createOwnCare),
  readTeammateCare: defineRequest('get', createTeammateCare),
  editTeammateCare: defineRequest('patch', createTeammateCare, NOTES_EDIT),
  deleteTeammateCare: defineRequest('delete', createTeammateCare),
  exportMedicalHistory: defineRequest('get', getHistoryPath),
  inviteMember: fixture =>
    sendCreation(fixture, '/api/horse-shares', {
      email: createEmail(),
      role: 'rider',
    }),
  offerTransfer: fixture =>
    sendCreation(fixture, '/api/horse-transfers', { email: createEmail() }),
  addRide: fixture =>
    sendCreation(fixture, '/api/rides', buildManualRide(fixture.horse)),
  addCare: fixture =>
    sendCreation(fixture, '/api/health-records', {
      kind: 'farrier',
      date: getRelativeDate(-1),
    }),
  addNote: fixture => sendCreation(fixture, '/api/notes', { body: 'Stiff.' }),
  completeReminder: async fixture =>
    fixture.actor.api.post(
      `${await createTeammateCare(fixture)}/set-reminder-state`,
      { state: 'done', dueDate: NEXT_DUE },
    ),
};

for (const [action, sendRequest] of Object.entries(REQUESTS)) {
  for (const [roleIndex, role] of ROLES.entries()) {
    const expectedStatus = EXPECTED_STATUSES[action][roleIndex];

    test(`${action} as ${role} returns ${expectedStatus}`, async () => {
      const { status } = await sendRequest(await createFixture(role));

      assert.equal(status, expectedStatus);
    });
  }
}
