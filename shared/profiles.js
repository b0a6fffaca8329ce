import { z } from 'zod';
import { displayNameField } from './accounts.js';
import { photoKeysField } from './fields.js';
import { defineRecordType } from './recordType.js';

/** The signed-in user's own row, synced so that it can be edited offline. */
export const profileType = defineRecordType({
  name: 'users',
  schema: z.object({
    displayName: displayNameField(),
    photoKeys: photoKeysField(1),
  }),
});
