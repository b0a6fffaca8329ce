import { z } from 'zod';
import { defineDisplayNameField } from './accounts.js';
import { definePhotoKeysField } from './fields.js';
import { defineRecordType } from './recordType.js';

/** The signed-in user's own row, synced so that it can be edited offline. */
export const profileType = defineRecordType({
  name: 'users',
  schema: z.object({
    displayName: defineDisplayNameField(),
    photoKeys: definePhotoKeysField(1),
  }),
});
