import { z } from 'zod';
import {
  defineEmailField,
  defineEnumField,
  defineIdField,
  defineOptionalField,
} from './fields.js';
import { defineRecordType } from './recordType.js';

export const SHARE_ROLES = ['co_owner', 'rider', 'stable'];

// An invitation is a share or a transfer whose status is 'pending'.
const invitationFields = {
  horseId: defineIdField(),
  // Null in the copy that other team members receive.
  email: defineOptionalField(defineEmailField()),
};

const invitationIndexes = {
  byHorse: record => [record.horseId, record.createdAt],
  pendingByEmail: record =>
    record.status === 'pending' ? [record.email, record.createdAt] : null,
};

export const horseShareType = defineRecordType({
  name: 'horse-shares',
  schema: z.object({ ...invitationFields, role: defineEnumField(SHARE_ROLES) }),
  indexes: invitationIndexes,
});

export const horseTransferType = defineRecordType({
  name: 'horse-transfers',
  schema: z.object(invitationFields),
  indexes: invitationIndexes,
});

/** Extends `schema` for a new invitation: it needs an address other than that of `sender`. */
export const buildInvitationSchema = (schema, sender) =>
  schema
    .extend({ email: defineEmailField() })
    .refine(({ email }) => email !== sender.email, {
      path: ['email'],
      message: 'own_email',
    });

export const transferFormSchema = horseTransferType.schema.extend({
  isConfirmed: z.boolean().refine(Boolean, 'transfer_unconfirmed'),
});

export const buildShareFormSchema = (sender, teamEmails) =>
  buildInvitationSchema(horseShareType.schema, sender).refine(
    ({ email }) => !teamEmails.includes(email),
    { path: ['email'], message: 'already_on_team' },
  );
