import { profileType } from '@hoofspoor/shared/profiles.js';
import { requireSameUser } from '../access/users.js';
import { profileTable } from '../queries/profiles.js';

export const profilesFeature = {
  resources: [
    {
      type: profileType,
      table: profileTable,
      prepareUpdate: ({ user, record }) => requireSameUser(user, record.id),
    },
  ],
};
