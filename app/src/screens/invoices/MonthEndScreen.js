import { getLastBillableMonth } from '@hoofspoor/shared/books/monthEnd.js';
import { index } from 'd3-array';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  ListScreen,
  PillButton,
  Stack,
} from '../../components/index.js';
import { MonthEndRow } from '../../components/invoices/MonthEndRow.js';
import { MonthEndSummary } from '../../components/invoices/MonthEndSummary.js';
import { MonthEndWarnings } from '../../components/invoices/MonthEndWarnings.js';
import { MonthPager } from '../../components/invoices/MonthPager.js';
import { SendAllButton } from '../../components/invoices/SendAllButton.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useLiveryClients } from '../../hooks/stable/useLivery.js';
import {
  useMonthEnd,
  useMonthEndActions,
} from '../../hooks/books/useMonthEnd.js';
import { useSastToday } from '../../hooks/useToday.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import {
  getCurrentStep,
  listPlannedDrafts,
} from '../../utils/monthEndSteps.js';

export const MonthEndScreen = ({ navigation, route }) => {
  const { t } = useTranslation('invoices');
  const { stableId, month } = route.params;
  const today = useSastToday();
  const refresh = useRefresh();
  const { guardAction } = useFeatureGate('stable');
  const { draftMonth } = useMonthEndActions(stableId);
  const { clients } = useLiveryClients(stableId);
  const monthEnd = useMonthEnd(stableId, month);
  const { changes, drafts, sentInvoices, isLoading } = monthEnd;
  const clientsById = index(clients, client => client.id);
  const step = getCurrentStep(monthEnd);
  const runMonthEnd = guardAction(() => draftMonth(month));

  const footersByStep = {
    draft: (
      <PillButton
        label={t('monthEnd.run', { count: changes.length })}
        onPress={runMonthEnd}
      />
    ),
    review: (
      <SendAllButton
        stableId={stableId}
        drafts={drafts}
        clientsById={clientsById}
      />
    ),
  };

  return (
    <ListScreen
      title={t('monthEnd.title')}
      hasCompactTitle
      onRefresh={refresh}
      footer={footersByStep[step.name]}
      header={
        <Stack gap="lg">
          <MonthPager
            month={month}
            subtitle={
              step.invoices.length > 0
                ? t(`monthEnd.stepHints.${step.name}`)
                : undefined
            }
            lastMonth={getLastBillableMonth(today)}
            onChange={nextMonth => navigation.setParams({ month: nextMonth })}
          />
          {step.invoices.length > 0 ? (
            <MonthEndSummary
              label={t(`monthEnd.steps.${step.name}`, {
                count: step.invoices.length,
              })}
              invoices={step.invoices}
            />
          ) : null}
          {step.name === 'review' && changes.length > 0 ? (
            <Banner
              tone="warning"
              message={t('monthEnd.changed', { count: changes.length })}
              actionLabel={t('monthEnd.update')}
              onAction={runMonthEnd}
            />
          ) : null}
          <MonthEndWarnings
            stableId={stableId}
            month={month}
            monthEnd={monthEnd}
          />
        </Stack>
      }
      isLoading={isLoading}
      data={[
        ...listPlannedDrafts(changes, clients),
        ...drafts,
        ...sentInvoices,
      ]}
      keyExtractor={entry => entry.id ?? entry.clientId}
      renderItem={({ item }) => (
        <MonthEndRow
          entry={item}
          client={clientsById.get(item.clientId)}
          today={today}
        />
      )}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          title={t('monthEnd.emptyTitle')}
          message={t('monthEnd.emptyMessage')}
        />
      }
    />
  );
};
