import { profileType } from '@hoofspoor/shared/profiles.js';
import { useCurrentUser } from './useAccount.js';
import { useRecord } from '../data/useRecords.js';

/** The user's `displayName` and `photoKeys`, with edits that are still queued. */
export const useOwnProfile = () => {
  const user = useCurrentUser();
  return useRecord(profileType, user.id).record ?? user;
};
