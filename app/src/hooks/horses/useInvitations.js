import {
  horseShareType,
  horseTransferType,
} from '@hoofspoor/shared/horseShares.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecords } from '../data/useRecords.js';

/** The pending shares and transfers that are addressed to the user, newest first. */
export const useInvitations = () => {
  const query = {
    index: 'pendingByEmail',
    prefix: [useCurrentUser().email],
    isDescending: true,
  };
  const { records: shares } = useRecords(horseShareType, query);
  const { records: transfers } = useRecords(horseTransferType, query);
  const unansweredInvitations = [...shares, ...transfers].filter(
    invitation => !invitation.isAcceptanceQueued,
  );
  return { shares, transfers, unansweredCount: unansweredInvitations.length };
};
