import { z } from 'zod';
import { emailField, enumField, idField } from './fields.js';
import { defineRecordType } from './recordType.js';

export const SHARE_ROLES = ['co_owner', 'rider', 'stable'];

// An invitation is a share or a transfer whose status is 'pending'.
const invitationFields = { horseId: idField(), email: emailField() };

const invitationIndexes = {
  byHorse: record => [record.horseId, record.createdAt],
  pendingByEmail: record =>
    record.status === 'pending' ? [record.email, record.createdAt] : null,
};

export const horseShareType = defineRecordType({
  name: 'horse-shares',
  schema: z.object({ ...invitationFields, role: enumField(SHARE_ROLES) }),
  indexes: invitationIndexes,
});

export const horseTransferType = defineRecordType({
  name: 'horse-transfers',
  schema: z.object(invitationFields),
  indexes: invitationIndexes,
});

/** Extends a share's or transfer's `schema` to refuse the address of `sender`. */
export const rejectOwnEmail = (schema, sender) =>
  schema.refine(({ email }) => email !== sender.email, {
    path: ['email'],
    message: 'own_email',
  });
