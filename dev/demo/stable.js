import { randomUUID } from 'node:crypto';
import { toSastDate } from '@hoofspoor/shared/dates.js';
import { createRecord } from './createRecord.js';
import { seedFeed } from './stable/feed.js';
import { seedLivery } from './stable/livery.js';
import { seedSchedule } from './stable/schedule.js';

const STABLE_VALUES = {
  name: 'Kiepersol Stables',
  address: '14 Maple Road\nKyalami\n1684',
  phone: '011 555 0142',
  email: 'office@kiepersol.example.test',
  vatNumber: '4123456789',
  bankName: 'FNB',
  bankAccountName: 'Kiepersol Stables',
  bankAccountNumber: '62001234567',
  bankBranchCode: '250655',
};

/** A 40-horse yard run by the Premium account. The Free account is its first client. */
export const seedStable = async demo => {
  const stableId = randomUUID();
  const addRecord = (typeName, values, account = demo.accounts.premium) =>
    createRecord(account, typeName, { stableId, ...values });
  const options = { ...demo, addRecord, today: toSastDate(demo.context.now()) };

  const stable = await addRecord('stables', { ...STABLE_VALUES, id: stableId });
  const { clients, contracts } = await seedLivery(options);
  const feedItems = await seedFeed({ ...options, contracts });
  await seedSchedule(options);
  return { yard: { stable, clients, contracts, feedItems } };
};
