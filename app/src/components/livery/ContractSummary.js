import { getMonth } from '@hoofspoor/shared/books/months.js';
import { getRate, listLaterRates } from '@hoofspoor/shared/liveryRates.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { formatDate, formatMonth } from '../../utils/format.js';
import { formatRate, getContractBadge } from '../../utils/liveryText.js';
import { Badge, Card, DetailRow, Figure, Row } from '../index.js';

export const ContractSummary = ({ contract }) => {
  const { t } = useTranslation('livery');
  const today = useSastToday();
  const { endDate, depositCents } = contract;
  const month = getMonth(today);
  const { type, monthlyFeeCents } = getRate(contract, month);
  return (
    <Card isDark>
      <Row justify="space-between" align="flex-start" isWrapping>
        <Figure label={t('contract.fee')} value={formatRand(monthlyFeeCents)} />
        <Badge {...getContractBadge(contract, today)} />
      </Row>
      <DetailRow label={t('contract.type')} value={t(`types.${type}`)} />
      {listLaterRates(contract, month).map(rate => (
        <DetailRow
          key={rate.firstMonth}
          label={t('rate.from', { month: formatMonth(rate.firstMonth) })}
          value={formatRate(rate)}
        />
      ))}
      <DetailRow
        label={t('contract.startDate')}
        value={formatDate(contract.startDate)}
      />
      <DetailRow
        label={t('contract.endDate')}
        value={endDate && formatDate(endDate)}
      />
      <DetailRow
        label={t('contract.deposit')}
        value={depositCents ? formatRand(depositCents) : null}
      />
      <DetailRow
        label={t('contract.notice')}
        value={t('stable:dayCount', { count: contract.noticeDays })}
      />
    </Card>
  );
};
