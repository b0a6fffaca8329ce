import { getLineCents, sumLines } from '@hoofspoor/shared/books/amounts.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  ListScreen,
  PillButton,
} from '../../components/index.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useUnbilledExtras } from '../../hooks/books/useInvoices.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { describeExtra } from '../../utils/booksText.js';
import { formatShortDate, joinDetails } from '../../utils/format.js';

export const ExtrasScreen = ({ navigation, route }) => {
  const { t } = useTranslation('invoices');
  const { stableId } = route.params;
  const refresh = useRefresh();
  const { guardAction } = useFeatureGate('stable');
  const { extras, isLoading } = useUnbilledExtras(stableId);

  const openForm = extraId =>
    navigation.navigate('ExtraForm', { stableId, extraId });

  return (
    <ListScreen
      title={t('extras.title')}
      subtitle={
        extras.length > 0
          ? t('extras.subtitle', { amount: formatRand(sumLines(extras)) })
          : undefined
      }
      onRefresh={refresh}
      isLoading={isLoading}
      data={extras}
      renderItem={({ item: extra }) => (
        <ListRow
          isCard
          title={describeExtra(extra)}
          subtitle={joinDetails([
            formatShortDate(extra.date),
            extra.description,
          ])}
          value={formatRand(getLineCents(extra))}
          onPress={guardAction(() => openForm(extra.id))}
        />
      )}
      emptyState={
        <EmptyState
          icon={Tag}
          title={t('extras.emptyTitle')}
          message={t('extras.emptyMessage')}
        />
      }
      footer={
        <PillButton
          icon={Plus}
          label={t('extras.add')}
          onPress={guardAction(() => openForm())}
        />
      }
    />
  );
};
