import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { WRITE_HEADERS } from '@hoofspoor/shared/recordType.js';
import { createRecord } from './createRecord.js';

const inviteMember = (owner, horse, member, role) =>
  createRecord(owner, 'horse-shares', {
    horseId: horse.id,
    email: member.email,
    role,
  });

const addMember = async (owner, horse, member, role) => {
  const share = await inviteMember(owner, horse, member, role);
  await member.api.post(`/api/horse-shares/${share.id}/accept`);
};

const addNote = (author, { ageDays, ...values }) =>
  author.api.post(
    '/api/notes',
    { id: randomUUID(), ...values },
    { headers: { [WRITE_HEADERS.ageMs]: String(ageDays * DAY_MS) } },
  );

export const seedSharing = async ({ accounts, horses }) => {
  const { free: lerato, basic: annelie, professional: priya } = accounts;
  const [karooStorm, fynbos, zahir] = horses.basic;
  const [jacaranda, capeDoctor] = horses.professional;
  const [naledi] = horses.free;

  await addMember(annelie, fynbos, lerato, 'rider');
  await addMember(priya, capeDoctor, annelie, 'co_owner');
  await inviteMember(priya, jacaranda, lerato, 'rider');

  await addNote(annelie, {
    ageDays: 19,
    horseId: zahir.id,
    body: 'Heart rate down to 56 within twelve minutes after the 30 km loop. Add the Magaliesberg climb next time.',
  });
  await addNote(annelie, {
    ageDays: 8,
    horseId: fynbos.id,
    sharedUserIds: [lerato.id],
    body: 'Riding Fynbos\nUse the brown saddle with the sheepskin girth. Give her ten minutes on a long rein before you trot, and avoid the ostrich camp.',
  });
  await addNote(annelie, {
    ageDays: 1,
    horseId: karooStorm.id,
    body: 'Stiff on the left rein again. Ask the physio whether the saddle is bridging.',
  });
  await addNote(priya, {
    ageDays: 3,
    horseId: capeDoctor.id,
    sharedUserIds: [annelie.id],
    body: 'Much straighter through the combination in the loose-ring snaffle. I think he is ready for the 1.20 m.',
  });
  await addNote(lerato, {
    ageDays: 2,
    horseId: naledi.id,
    body: 'Buy a clip for the stable door. She let herself out again.',
  });
};
