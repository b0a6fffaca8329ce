import { z } from 'zod';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineNotesField,
  defineOptionalField,
  definePastDateField,
  definePhotoKeysField,
  defineTextField,
} from '../fields.js';
import { hasHorsePermission, hasRolePermission } from '../horses.js';
import { defineRecordType } from '../recordType.js';
import { hasFeature } from '../tiers.js';
import { DISEASES, DOSES, DOSES_BY_DISEASE } from './vaccinations.js';

export const HEALTH_KINDS = [
  'vaccination',
  'deworming',
  'vet',
  'farrier',
  'dentist',
  'physio',
];

const validateEntry = (entry, context) => {
  const addIssue = (field, message) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (entry.nextDue && entry.nextDue <= entry.date) {
    addIssue('nextDue', 'due_not_after_date');
  }
  if (entry.kind !== 'vaccination') {
    return;
  }
  if (!entry.disease) {
    addIssue('disease', 'required');
  } else if (!DOSES_BY_DISEASE[entry.disease].includes(entry.dose)) {
    addIssue('dose', entry.dose ? 'invalid_choice' : 'required');
  }
  if (entry.disease === 'other' && !entry.product) {
    addIssue('product', 'required');
  }
};

const clearUnusedVaccineFields = entry =>
  entry.kind === 'vaccination'
    ? entry
    : { ...entry, disease: null, dose: null };

const buildEntrySchema = horseFields =>
  z
    .object({
      ...horseFields,
      kind: defineEnumField(HEALTH_KINDS),
      disease: defineOptionalField(defineEnumField(DISEASES)),
      dose: defineOptionalField(defineEnumField(DOSES)),
      date: definePastDateField('future_care_date'),
      product: defineOptionalField(defineTextField(80)),
      practitioner: defineOptionalField(defineTextField(80)),
      notes: defineNotesField(),
      photoKeys: definePhotoKeysField(),
      nextDue: defineOptionalField(defineDateField()),
    })
    .overwrite(clearUnusedVaccineFields)
    .superRefine(validateEntry);

/** The form's schema: one entry, stored as one record for each horse. */
export const healthFormSchema = buildEntrySchema({
  horseIds: z.array(defineIdField(), 'required').min(1, 'required'),
});

/**
 * Records with the same key form a series, whose latest record holds the
 * reminder. A disease outside DISEASES is identified by its vaccine's name.
 */
export const getSeriesKey = ({ horseId, kind, disease, product }) => {
  const vaccineName = disease === 'other' ? product : null;
  return [horseId, kind, disease, vaccineName]
    .join('/')
    .toLowerCase()
    .replace(/\s/g, '');
};

const getSortParts = record => [record.date, record.createdAt];

export const healthRecordType = defineRecordType({
  name: 'health-records',
  schema: buildEntrySchema({ horseId: defineIdField() }),
  indexes: {
    byDate: getSortParts,
    byKind: record => [record.kind, ...getSortParts(record)],
    byHorse: record => [record.horseId, ...getSortParts(record)],
    byHorseAndKind: record => [
      record.horseId,
      record.kind,
      ...getSortParts(record),
    ],
    bySeries: record => [getSeriesKey(record), ...getSortParts(record)],
  },
});

/** Health is unlocked for a horse by the user's tier or by its owner's. */
export const isHealthUnlocked = (user, horse) =>
  hasFeature(user.tier, 'health') || hasFeature(horse.ownerTier, 'health');

export const canAddHealthRecord = (user, horse) =>
  isHealthUnlocked(user, horse) && hasHorsePermission(horse, 'addCare');

/** Needs no tier, so that records entered before a downgrade can be deleted. */
export const canDeleteHealthRecord = (user, horse, record) =>
  record.authorId === user.id || hasRolePermission(horse.role, 'editAnyCare');

export const canEditHealthRecord = (user, horse, record) =>
  canAddHealthRecord(user, horse) && canDeleteHealthRecord(user, horse, record);
