import { addDaysToDate, toSastDate } from '@hoofspoor/shared/dates.js';
import { canAddHealthRecord } from '@hoofspoor/shared/health/records.js';
import { suggestNextDue } from '@hoofspoor/shared/health/suggestions.js';
import { getYear } from '@hoofspoor/shared/health/vaccinations.js';
import { sort } from 'd3-array';
import { createRecord } from './createRecord.js';

const VET = 'Dr Marike Botha';
const FARRIER_VISIT = {
  kind: 'farrier',
  product: 'Full set',
  practitioner: 'Thabo Nkosi',
};
const VACCINATION = { kind: 'vaccination', practitioner: VET };

// Ages are in days before today. Only an account's first horse has care that is urgent.
const FIRST_HORSE_AGES = {
  farrier: 44,
  deworming: 87,
  influenza: 200,
  dentist: 310,
};
const OTHER_HORSE_AGES = [
  { farrier: 23, deworming: 40, influenza: 75, dentist: 150 },
  { farrier: 9, deworming: 61, influenza: 120, dentist: 220 },
  { farrier: 30, deworming: 19, influenza: 48, dentist: 95 },
];

const listAhsCourse = today => {
  const year =
    today >= `${getYear(today)}-09-01` ? getYear(today) : getYear(today) - 1;
  return [
    { ...VACCINATION, disease: 'ahs', dose: 'bottle_1', date: `${year}-08-04` },
    { ...VACCINATION, disease: 'ahs', dose: 'bottle_2', date: `${year}-08-27` },
  ];
};

const listRoutineCare = (today, ages) => [
  { ...FARRIER_VISIT, date: addDaysToDate(today, -ages.farrier - 42) },
  { ...FARRIER_VISIT, date: addDaysToDate(today, -ages.farrier) },
  {
    kind: 'deworming',
    product: 'Ivermectin and praziquantel',
    date: addDaysToDate(today, -ages.deworming),
  },
  {
    ...VACCINATION,
    disease: 'influenza',
    dose: 'booster',
    date: addDaysToDate(today, -ages.influenza),
  },
  {
    kind: 'dentist',
    product: 'Routine float',
    practitioner: 'Ruan Venter',
    date: addDaysToDate(today, -ages.dentist),
  },
  ...listAhsCourse(today),
];

const listTreatments = today => [
  {
    kind: 'vet',
    product: 'Hoof abscess, near fore',
    practitioner: VET,
    notes:
      'Drained at the toe. Poultice twice a day for five days, then keep dry.',
    date: addDaysToDate(today, -64),
  },
  {
    kind: 'physio',
    practitioner: 'Kerry Adams',
    notes:
      'Tight through the right shoulder. Carrot stretches before each ride.',
    date: addDaysToDate(today, -17),
    nextDue: addDaysToDate(today, 25),
  },
];

const listEntries = (today, horseIndex) =>
  horseIndex === 0
    ? [...listRoutineCare(today, FIRST_HORSE_AGES), ...listTreatments(today)]
    : listRoutineCare(
        today,
        OTHER_HORSE_AGES[horseIndex % OTHER_HORSE_AGES.length],
      );

/** Gives a year of care to every horse that a demo account may add care to. */
export const seedHealth = async ({ accounts, context }) => {
  const today = toSastDate(context.now());
  const seededHorseIds = new Set();

  for (const account of [
    accounts.basic,
    accounts.professional,
    accounts.premium,
  ]) {
    const { body } = await account.api.get('/api/horses');
    const horses = sort(body.records, horse => horse.createdAt).filter(
      horse =>
        canAddHealthRecord(account.user, horse) &&
        !seededHorseIds.has(horse.id),
    );
    for (const [horseIndex, horse] of horses.entries()) {
      seededHorseIds.add(horse.id);
      await Promise.all(
        listEntries(today, horseIndex).map(entry =>
          createRecord(account, 'health-records', {
            horseId: horse.id,
            nextDue: suggestNextDue(entry),
            ...entry,
          }),
        ),
      );
    }
  }
};
