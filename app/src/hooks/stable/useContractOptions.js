import { addMonthsToDate } from '@hoofspoor/shared/dates.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { listContractsSince } from '../../store/stable/books.js';
import { formatDayMonth, joinDetails } from '../../utils/format.js';
import { useSastToday } from '../useToday.js';
import { useStoreQuery } from '../data/useStoreQuery.js';

// A supplier's bill may arrive after the horse has left.
const LOOKBACK_MONTH_COUNT = 2;

/** A SelectField's options for the livery horses that a cost can belong to. */
export const useContractOptions = stableId => {
  const { t } = useTranslation('invoices');
  const firstDate = addMonthsToDate(useSastToday(), -LOOKBACK_MONTH_COUNT);
  const { data: contracts = [] } = useStoreQuery({
    key: ['recentContracts', stableId, firstDate],
    topics: [liveryContractType],
    load: store => listContractsSince(store, stableId, firstDate),
  });
  return contracts.map(({ id, horseName, clientName, status, endDate }) => ({
    value: id,
    label: horseName,
    subtitle: joinDetails([
      clientName,
      status === 'ended' && t('extras.left', { date: formatDayMonth(endDate) }),
    ]),
  }));
};
