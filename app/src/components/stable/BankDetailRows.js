import { useTranslation } from 'react-i18next';
import { DetailRow } from '../index.js';

const BANK_FIELDS = [
  'bankName',
  'bankAccountName',
  'bankAccountNumber',
  'bankBranchCode',
];

/** `party` is a stable, or the `seller` of an invoice. */
export const BankDetailRows = ({ party }) => {
  const { t } = useTranslation('stable');
  return BANK_FIELDS.map(field => (
    <DetailRow key={field} label={t(`fields.${field}`)} value={party[field]} />
  ));
};
