import {
  horseShareType,
  horseTransferType,
} from '@hoofspoor/shared/horseShares.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecords } from '../data/useRecords.js';
import { useStables } from '../stable/useStables.js';

const isPendingInvitation = record => record.status === 'pending';

/** Only the owner's phone holds all of the horse's pending records. */
export const useHorseTeam = horseId => {
  const query = { index: 'byHorse', prefix: [horseId] };
  const { records: shares, isLoading } = useRecords(horseShareType, query);
  const { records: transfers } = useRecords(horseTransferType, query);
  return {
    shares,
    acceptedShares: shares.filter(share => share.status === 'accepted'),
    pendingShares: shares.filter(isPendingInvitation),
    pendingTransfer: transfers.find(isPendingInvitation),
    isLoading,
  };
};

/** The stables whose managers have access to the horse through a livery contract. */
export const useLiveryStables = horseId => {
  const { stables } = useStables();
  const { records: contracts } = useRecords(liveryContractType, {
    index: 'byHorse',
    prefix: [horseId],
  });
  const stableIds = contracts
    .filter(contract => contract.isHorseShared && contract.status !== 'ended')
    .map(contract => contract.stableId);
  return stables.filter(stable => stableIds.includes(stable.id));
};

/** The addresses with which the user shares any horse. */
export const useInvitedEmails = () => {
  const user = useCurrentUser();
  const { records: shares } = useRecords(horseShareType);
  return shares
    .filter(share => share.senderId === user.id)
    .map(share => share.email);
};

/** The server-set fields of a new share or transfer, shown while it is queued. */
export const buildInvitationFields = horse => ({
  status: 'pending',
  senderId: horse.ownerId,
  horseName: horse.name,
});
