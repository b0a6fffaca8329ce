import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDates } from '@hoofspoor/shared/dates.js';
import {
  splitEntryByHorse,
  suggestDose,
  suggestNextDue,
} from '@hoofspoor/shared/health/suggestions.js';
import { listVaccinationWarnings } from '@hoofspoor/shared/health/vaccinationWarnings.js';

const createVaccination = (disease, dose, date) => ({
  kind: 'vaccination',
  disease,
  dose,
  date,
});

describe('suggestNextDue', () => {
  for (const [entry, expectedDate] of [
    [{ kind: 'farrier', date: '2027-01-08' }, '2027-02-19'],
    [{ kind: 'dentist', date: '2028-02-29' }, '2029-02-28'],
    [{ kind: 'deworming', date: '2026-11-30' }, '2027-02-28'],
    [{ kind: 'vet', date: '2027-01-08' }, null],
    [createVaccination('ahs', 'bottle_1', '2027-08-01'), '2027-08-22'],
    [createVaccination('ahs', 'bottle_1', '2027-10-11'), '2028-06-01'],
    [createVaccination('ahs', 'bottle_2', '2027-08-22'), '2028-08-01'],
    [createVaccination('ahs', 'bottle_2', '2027-10-31'), '2028-10-10'],
    [createVaccination('ahs', 'bottle_2', '2027-01-08'), '2027-06-01'],
    [createVaccination('influenza', 'first', '2027-01-08'), '2027-02-05'],
    [createVaccination('influenza', 'second', '2027-02-05'), '2027-08-05'],
    [createVaccination('influenza', 'booster', '2027-08-05'), '2028-08-05'],
  ]) {
    test(`returns ${expectedDate} for ${Object.values(entry).join(' ')}`, () => {
      assert.equal(suggestNextDue(entry), expectedDate);
    });
  }

  test('returns a date from June to October for every AHS vaccination', () => {
    for (const date of listDates('2028-01-01', 366)) {
      for (const dose of ['bottle_1', 'bottle_2']) {
        assert.match(
          suggestNextDue(createVaccination('ahs', dose, date)),
          /-(0[6-9]|10)-/,
        );
      }
    }
  });

  const followUp = { nextDue: '2027-03-01', reminderState: 'scheduled' };

  test('keeps a vet follow-up that is weeks away', () => {
    assert.equal(
      suggestNextDue({ kind: 'vet', date: '2027-01-08' }, followUp),
      '2027-03-01',
    );
  });

  test('treats a vet visit near the due date as the follow-up', () => {
    assert.equal(
      suggestNextDue({ kind: 'vet', date: '2027-02-26' }, followUp),
      null,
    );
  });
});

test("a vet visit for several horses keeps each horse's own follow-up", () => {
  const previousByHorse = {
    storm: { nextDue: '2027-03-01', reminderState: 'scheduled' },
  };

  const records = splitEntryByHorse(
    {
      horseIds: ['storm', 'bles'],
      kind: 'vet',
      date: '2027-01-08',
      nextDue: null,
    },
    ({ horseId }) => previousByHorse[horseId],
  );

  assert.deepEqual(
    records.map(({ nextDue }) => nextDue),
    ['2027-03-01', null],
  );
});

describe('suggestDose', () => {
  for (const [previous, expectedDose] of [
    [createVaccination('ahs', 'bottle_1', '2027-08-01'), 'bottle_2'],
    [createVaccination('ahs', 'bottle_1', '2026-08-01'), 'bottle_1'],
    [createVaccination('influenza', 'second', '2027-03-01'), 'third'],
    [createVaccination('influenza', 'booster', '2027-03-01'), 'booster'],
  ]) {
    test(`returns ${expectedDose} after ${Object.values(previous).join(' ')}`, () => {
      assert.equal(suggestDose({ date: '2027-09-01' }, previous), expectedDose);
    });
  }
});

describe('listVaccinationWarnings', () => {
  const createAhsCourse = (firstDate, secondDate) => [
    createVaccination('ahs', 'bottle_1', firstDate),
    createVaccination('ahs', 'bottle_2', secondDate),
  ];
  const createFluDoses = datesByDose =>
    Object.entries(datesByDose).map(([dose, date]) =>
      createVaccination('influenza', dose, date),
    );

  const VALID_SCENARIO = {
    eventDate: '2027-03-22',
    ahs: createAhsCourse('2026-07-01', '2026-07-22'),
    flu: createFluDoses({ booster: '2026-09-01' }),
    others: [],
  };
  const JULY_FLU = createFluDoses({ booster: '2027-07-01' });

  for (const [name, changes, expectedCode] of [
    ['flu 6 months and 21 days ago', {}, null],
    [
      'flu 6 months and 22 days ago',
      { eventDate: '2027-03-23' },
      'influenza_expired',
    ],
    ['no flu dose', { flu: [] }, 'influenza_missing'],
    ['flu only after the event', { flu: JULY_FLU }, 'influenza_missing'],
    [
      'only a first flu dose',
      { flu: createFluDoses({ first: '2027-01-01' }) },
      'influenza_incomplete',
    ],
    [
      'a second flu dose after 60 days',
      { flu: createFluDoses({ first: '2027-01-01', second: '2027-03-02' }) },
      null,
    ],
    [
      'a second flu dose after 61 days',
      { flu: createFluDoses({ first: '2027-01-01', second: '2027-03-03' }) },
      'influenza_interval',
    ],
    [
      'flu doses over 12 months apart',
      { flu: createFluDoses({ third: '2026-01-01', booster: '2027-01-02' }) },
      'influenza_interval',
    ],
    [
      'tetanus 7 days ago',
      { others: [createVaccination('tetanus', 'booster', '2027-03-15')] },
      'recent_vaccination',
    ],
    [
      'tetanus 8 days ago',
      { others: [createVaccination('tetanus', 'booster', '2027-03-14')] },
      null,
    ],
    [
      'AHS bottles 20 days apart',
      { ahs: createAhsCourse('2026-07-01', '2026-07-21') },
      'ahs_incomplete',
    ],
    [
      'an AHS bottle after the season',
      { ahs: createAhsCourse('2026-10-01', '2026-11-01') },
      'ahs_incomplete',
    ],
    [
      "last year's AHS on 31 October",
      { eventDate: '2027-10-31', flu: JULY_FLU },
      null,
    ],
    [
      "last year's AHS on 1 November",
      { eventDate: '2027-11-01', flu: JULY_FLU },
      'ahs_incomplete',
    ],
  ]) {
    test(`${name} gives ${expectedCode ?? 'no warning'}`, () => {
      const { eventDate, ahs, flu, others } = { ...VALID_SCENARIO, ...changes };

      const warnings = listVaccinationWarnings(
        [...others, ...flu, ...ahs],
        eventDate,
      );

      assert.deepEqual(
        warnings.map(({ code }) => code),
        expectedCode ? [expectedCode] : [],
      );
    });
  }
});
