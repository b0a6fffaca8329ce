import {
  getContractStatus,
  liveryClientType,
  liveryContractType,
  liveryInvitationType,
} from '@hoofspoor/shared/livery.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecords } from '../data/useRecords.js';
import { useSastToday } from '../useToday.js';

/** A stable's clients, by name. */
export const useLiveryClients = stableId => {
  const { records, isLoading } = useRecords(liveryClientType, {
    index: 'byStable',
    prefix: [stableId],
  });
  return { clients: records, isLoading };
};

/** The client records that are linked to the user's account. */
export const useOwnClients = () => {
  const { records, isLoading } = useRecords(liveryClientType, {
    index: 'byUser',
    prefix: [useCurrentUser().id],
  });
  return { clients: records, isLoading };
};

/** A stable's onboarding and active contracts, by horse name. */
export const useCurrentContracts = stableId => {
  const today = useSastToday();
  const { records, isLoading } = useRecords(liveryContractType, {
    index: 'current',
    prefix: [stableId],
  });
  return {
    contracts: records.filter(
      contract => getContractStatus(contract, today) !== 'ended',
    ),
    isLoading,
  };
};

/** A client's contracts, the newest first. */
export const useClientContracts = clientId =>
  useRecords(liveryContractType, {
    index: 'byClient',
    prefix: [clientId],
    isDescending: true,
  }).records;

export const useReceivedInvitations = () =>
  useRecords(liveryInvitationType, { index: 'received' }).records;
