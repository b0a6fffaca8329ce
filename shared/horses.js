import { z } from 'zod';
import {
  defineEnumField,
  defineNotesField,
  defineOptionalField,
  defineParsedField,
  definePastDateField,
  definePhotoKeysField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';
import { FREE_HORSE_LIMIT, hasFeature } from './tiers.js';

export const HORSE_SEXES = ['mare', 'gelding', 'stallion'];

const MIN_HANDS = 5;
const MAX_HANDS = 21;
// The digit after the separator counts inches, and a hand has four.
const HANDS_PATTERN = /^(\d{1,2})(?:[.,]([0-3]))?\s*(?:hh?|hands?|hande)?$/i;

const parseHands = text => {
  const match = HANDS_PATTERN.exec(text.trim());
  return match
    ? { value: Number(`${match[1]}.${match[2] ?? 0}`) }
    : { errorCode: 'invalid_hands' };
};

const isValidHeight = hands =>
  hands >= MIN_HANDS && hands <= MAX_HANDS && HANDS_PATTERN.test(String(hands));

export const horseType = defineRecordType({
  name: 'horses',
  schema: z.object({
    name: defineTextField(40),
    sex: defineEnumField(HORSE_SEXES),
    breed: defineOptionalField(defineTextField(60)),
    colour: defineOptionalField(defineTextField(40)),
    birthDate: defineOptionalField(definePastDateField('future_birth_date')),
    heightHands: defineOptionalField(
      defineParsedField(
        parseHands,
        z.number('invalid_hands').refine(isValidHeight, 'invalid_hands'),
      ),
    ),
    sire: defineOptionalField(defineTextField(60)),
    dam: defineOptionalField(defineTextField(60)),
    passportNumber: defineOptionalField(defineTextField(40)),
    microchipNumber: defineOptionalField(defineTextField(40)),
    notes: defineNotesField(),
    photoKeys: definePhotoKeysField(),
  }),
  indexes: { byName: horse => [getNameKey(horse.name)] },
});

const ROLES_BY_PERMISSION = {
  view: ['owner', 'co_owner', 'rider', 'stable'],
  addCare: ['owner', 'co_owner', 'rider', 'stable'],
  addRide: ['owner', 'co_owner', 'rider'],
  editAnyCare: ['owner', 'co_owner', 'stable'],
  editProfile: ['owner', 'co_owner'],
  share: ['owner'],
  revoke: ['owner'],
  transfer: ['owner'],
  delete: ['owner'],
};

const READ_ONLY_PERMISSIONS = ['view', 'revoke', 'transfer', 'delete'];

export const hasRolePermission = (role, permission) =>
  ROLES_BY_PERMISSION[permission].includes(role);

/** `horse` carries the viewer's `role` and the `isReadOnly` downgrade flag. */
export const hasHorsePermission = (horse, permission) =>
  hasRolePermission(horse.role, permission) &&
  (!horse.isReadOnly || READ_ONLY_PERMISSIONS.includes(permission));

export const canOwnAnotherHorse = (tier, ownedHorseCount) =>
  hasFeature(tier, 'unlimitedHorses') || ownedHorseCount < FREE_HORSE_LIMIT;

/** The fields that the server sets on a new horse of `user`. */
export const getOwnerFields = user => ({
  role: 'owner',
  ownerId: user.id,
  ownerName: user.displayName,
  ownerTier: user.tier,
  isReadOnly: false,
});
