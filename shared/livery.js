import { sort } from 'd3-array';
import { z } from 'zod';
import {
  defineBooleanField,
  defineDateField,
  defineEmailField,
  defineEnumField,
  defineIdField,
  defineIntegerField,
  defineListField,
  defineMoneyField,
  defineMonthField,
  defineNotesField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { defineRecordType, getNameKey } from './recordType.js';
import { definePhoneField, defineVatNumberField } from './stables.js';

export const LIVERY_TYPES = ['full', 'part', 'grass', 'diy'];
const CONTRACT_STATUSES = ['onboarding', 'active', 'ended'];
export const VACCINATION_CHECKS = ['up_to_date', 'outstanding'];
const DEFAULT_NOTICE_DAYS = 30;
const MAX_PREVIOUS_RATE_COUNT = 200;

/** For documents and mail, which the server writes in English. */
export const LIVERY_TYPE_NAMES = {
  full: 'Full livery',
  part: 'Part livery',
  grass: 'Grass livery',
  diy: 'DIY livery',
};

/** The server adds `userId` (null until linked) and `stableName`. */
export const liveryClientType = defineRecordType({
  name: 'livery-clients',
  schema: z.object({
    stableId: defineIdField(),
    name: defineTextField(80),
    email: defineOptionalField(defineEmailField()),
    phone: defineOptionalField(definePhoneField()),
    address: defineOptionalField(defineTextField(300)),
    vatNumber: defineOptionalField(defineVatNumberField()),
  }),
  indexes: {
    byStable: client => [client.stableId, getNameKey(client.name)],
    byUser: client => (client.userId ? [client.userId] : null),
  },
});

/** The server adds `stableName`, `clientName` and `isInvitee`. */
export const liveryInvitationType = defineRecordType({
  name: 'livery-invitations',
  schema: z.object({ clientId: defineIdField() }),
  indexes: {
    byClient: invitation => [invitation.clientId],
    received: invitation => (invitation.isInvitee ? [] : null),
  },
});

export const acceptInvitationSchema = z.object({
  shouldJoinGroup: defineBooleanField(),
});

/** A null `horseId` takes over the profile that the yard created. */
export const linkHorseSchema = z.object({
  horseId: defineOptionalField(defineIdField()),
});

export const isDateRangeOrdered = ({ startDate, endDate }) =>
  !endDate || endDate >= startDate;

export const END_BEFORE_START_ISSUE = {
  path: ['endDate'],
  message: 'contract_ends_before_start',
};

const definePreviousRatesField = () =>
  defineListField(
    z.object({
      type: defineEnumField(LIVERY_TYPES),
      monthlyFeeCents: defineMoneyField(),
      lastMonth: defineMonthField(),
    }),
    MAX_PREVIOUS_RATE_COUNT,
  ).transform(rates => sort(rates, rate => rate.lastMonth));

/**
 * The server adds `clientName` and `isHorseShared`. Both dates are inclusive.
 * `type` and `monthlyFeeCents` are the latest rate: see liveryRates.js.
 */
export const liveryContractType = defineRecordType({
  name: 'livery-contracts',
  schema: z
    .object({
      stableId: defineIdField(),
      clientId: defineIdField(),
      horseId: defineOptionalField(defineIdField()),
      horseName: defineTextField(40),
      isYardProfile: defineBooleanField(),
      type: defineEnumField(LIVERY_TYPES),
      monthlyFeeCents: defineMoneyField(),
      previousRates: definePreviousRatesField(),
      depositCents: defineOptionalField(defineMoneyField()),
      noticeDays: defineIntegerField({ min: 0, max: 365 }).default(
        DEFAULT_NOTICE_DAYS,
      ),
      terms: defineNotesField(),
      startDate: defineDateField(),
      endDate: defineOptionalField(defineDateField()),
      status: defineEnumField(CONTRACT_STATUSES),
      vaccinationCheck: defineOptionalField(
        defineEnumField(VACCINATION_CHECKS),
      ),
    })
    .refine(isDateRangeOrdered, END_BEFORE_START_ISSUE),
  indexes: {
    current: contract =>
      contract.status === 'ended'
        ? null
        : [contract.stableId, getNameKey(contract.horseName)],
    byClient: contract => [contract.clientId, contract.startDate],
    byHorse: contract => (contract.horseId ? [contract.horseId] : null),
    byStartDate: contract =>
      contract.status === 'onboarding'
        ? null
        : [contract.stableId, contract.startDate],
    byEndDate: contract =>
      contract.status === 'onboarding' || !contract.endDate
        ? null
        : [contract.stableId, contract.endDate],
  },
});

/** A contract is active up to and including its `endDate`. */
export const getContractStatus = ({ status, endDate }, today) => {
  if (status === 'onboarding') {
    return status;
  }
  return endDate && endDate < today ? 'ended' : 'active';
};

/** True while the yard still owns the profile that it created for the client's horse. */
export const hasYardProfile = contract =>
  contract.isYardProfile && contract.isHorseShared;
