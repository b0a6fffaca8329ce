import { horseType } from '@hoofspoor/shared/horses.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';

export const YARD_HORSE_TOPICS = [horseType, liveryContractType];

/**
 * Lists the horses in a stable's care: those under a current contract, and those
 * that the manager owns or keeps and that have never had a contract there.
 */
export const listYardHorseIds = async (store, stableId) => {
  const [horses, contracts] = await Promise.all([
    store.listRecords(horseType),
    store.listRecords(liveryContractType, {
      index: 'current',
      prefix: [stableId],
    }),
  ]);
  const horseIds = new Set(contracts.map(contract => contract.horseId));
  const uncontractedHorses = horses.filter(
    ({ id, role }) => !horseIds.has(id) && ['owner', 'stable'].includes(role),
  );
  for (const { id } of uncontractedHorses) {
    const contractCount = await store.countRecords(liveryContractType, {
      index: 'byHorse',
      prefix: [id],
    });
    if (contractCount === 0) {
      horseIds.add(id);
    }
  }
  return [...horseIds];
};
