import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListHeading,
  ListScreen,
  PillButton,
  Stack,
} from '../../components/index.js';
import { OutingRow } from '../../components/outings/OutingRow.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useOutings } from '../../hooks/outings/useOutings.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { formatYear } from '../../utils/format.js';
import { getGroupHeading } from '../../utils/groupHeading.js';

export const OutingsScreen = ({ navigation }) => {
  const { t } = useTranslation('outings');
  const { isUnlocked } = useFeatureGate('outings');
  const { upcomingOutings, pastOutings, isLoading, loadMore } = useOutings();
  const refresh = useRefresh();
  const outings = [...upcomingOutings, ...pastOutings];
  const hasOutings = outings.length > 0;

  const planOuting = () => navigation.navigate('OutingForm');
  const getGroupTitle = outing =>
    upcomingOutings.includes(outing)
      ? t('upcoming')
      : t('past', { year: formatYear(outing.date) });

  return (
    <ListScreen
      title={t('title')}
      header={hasOutings ? <ReadOnlyBanner feature="outings" /> : null}
      data={outings}
      renderItem={({ item, index }) => (
        <Stack gap="sm">
          <ListHeading title={getGroupHeading(outings, index, getGroupTitle)} />
          <OutingRow outing={item} />
        </Stack>
      )}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        isUnlocked ? (
          <EmptyState
            icon={Truck}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('plan')}
            onAction={planOuting}
          />
        ) : (
          <LockedState
            feature="outings"
            title={t('lockedTitle')}
            message={t('empty.message')}
          />
        )
      }
      footer={
        hasOutings && isUnlocked ? (
          <PillButton icon={Plus} label={t('plan')} onPress={planOuting} />
        ) : null
      }
    />
  );
};
