import { getOwnerFields, horseType } from '@hoofspoor/shared/horses.js';
import {
  liveryClientType,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';
import { useAccountStore, useCurrentUser } from '../account/useAccount.js';
import { useSastToday } from '../useToday.js';

/** Returns a function that saves the client and horse steps, and resolves with the new contract. */
export const useStartOnboarding = stableId => {
  const store = useAccountStore();
  const user = useCurrentUser();
  const today = useSastToday();

  const resolveRecord = (
    recordType,
    { source, existingId, ...values },
    localFields,
  ) =>
    source === 'new'
      ? store.createRecord(recordType, values, { localFields })
      : store.getRecord(recordType, existingId);

  return async (clientValues, horseValues) => {
    const client = await resolveRecord(liveryClientType, clientValues);
    const horse = await resolveRecord(
      horseType,
      horseValues,
      getOwnerFields(user),
    );
    const contractValues = liveryContractType.schema.parse({
      stableId,
      clientId: client.id,
      horseId: horse.id,
      horseName: horse.name,
      isYardProfile: horseValues.source === 'new',
      type: 'full',
      monthlyFeeCents: 0,
      startDate: today,
      status: 'onboarding',
    });
    return store.createRecord(liveryContractType, contractValues, {
      localFields: { clientName: client.name },
    });
  };
};
