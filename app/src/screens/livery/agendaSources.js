import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { defineStableSource } from '../../hooks/stable/useStableAgenda.js';
import { i18n } from '../../i18n/i18n.js';

const defineContractSource = ({ index, dateField, titleKey }) =>
  defineStableSource({
    topics: [liveryContractType],
    async loadItems({ store, stableId, firstDate, lastDate }) {
      const contracts = await store.listRecords(liveryContractType, {
        index,
        prefix: [stableId],
        from: firstDate,
        to: lastDate,
      });
      return contracts.map(contract => ({
        id: `${contract.id}-${dateField}`,
        kind: 'outing',
        date: contract[dateField],
        title: i18n.t(titleKey, { name: contract.horseName }),
        subtitle: contract.clientName,
        screen: 'LiveryContract',
        params: { contractId: contract.id },
      }));
    },
  });

export const arrivalsSource = defineContractSource({
  index: 'byStartDate',
  dateField: 'startDate',
  titleKey: 'livery:agenda.arrival',
});

export const departuresSource = defineContractSource({
  index: 'byEndDate',
  dateField: 'endDate',
  titleKey: 'livery:agenda.departure',
});
