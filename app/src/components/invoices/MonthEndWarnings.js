import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStable } from '../../hooks/stable/useStables.js';
import { useOpenStableTab } from '../../hooks/stable/useStableTab.js';
import { useIsOnline } from '../../hooks/sync/useSyncStatus.js';
import { useSkippedMonth } from '../../hooks/books/useMonthEnd.js';
import { formatMonth } from '../../utils/format.js';
import { Banner } from '../index.js';

export const MonthEndWarnings = ({ stableId, month, monthEnd }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const stable = useStable(stableId);
  const skippedMonth = useSkippedMonth(stableId, month);
  const openLivery = useOpenStableTab(stableId, 'livery');
  const { changes, drafts, onboardingContracts, outdatedInvoices } = monthEnd;
  const isUnfinished = changes.length + drafts.length > 0;

  return (
    <>
      {isUnfinished && !isOnline ? (
        <Banner tone="warning" message={t('monthEnd.offline')} />
      ) : null}
      {isUnfinished && stable && !stable.bankAccountNumber ? (
        <Banner
          tone="warning"
          message={t('monthEnd.noBankDetails')}
          onPress={() => navigation.navigate('StableForm', { stableId })}
        />
      ) : null}
      {skippedMonth ? (
        <Banner
          tone="warning"
          message={t('monthEnd.skipped', { month: formatMonth(skippedMonth) })}
          onPress={() => navigation.setParams({ month: skippedMonth })}
        />
      ) : null}
      {onboardingContracts.length > 0 ? (
        <Banner
          tone="warning"
          message={t('monthEnd.onboarding', {
            names: onboardingContracts
              .map(contract => contract.horseName)
              .join(', '),
          })}
          onPress={openLivery}
        />
      ) : null}
      {outdatedInvoices.map(({ id, clientName }) => (
        <Banner
          key={id}
          tone="warning"
          message={t('monthEnd.outdated', { name: clientName })}
          onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
        />
      ))}
    </>
  );
};
