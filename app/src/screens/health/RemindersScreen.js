import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ReminderRow } from '../../components/health/ReminderRow.js';
import {
  Banner,
  EmptyState,
  ListHeading,
  ListScreen,
  PillButton,
  Stack,
} from '../../components/index.js';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { useCareAlertsSetting } from '../../hooks/health/useCareAlerts.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useCareHorses } from '../../hooks/health/useHealthRecords.js';
import { useDueCare } from '../../hooks/health/useReminders.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const GROUP_NAMES = ['overdue', 'dueSoon', 'dueLater', 'closed'];

const AlertsOffBanner = () => {
  const { t } = useTranslation('health');
  const { value: isEnabled, setValue } = useCareAlertsSetting();
  if (isEnabled) {
    return <NotificationPermissionBanner />;
  }
  return (
    <Banner
      icon={BellOff}
      message={t('alerts.disabledMessage')}
      actionLabel={t('alerts.enable')}
      onAction={() => setValue(true)}
    />
  );
};

export const RemindersScreen = ({ navigation, route }) => {
  const { t } = useTranslation('health');
  const dueCare = useDueCare(route.params?.horseIds);
  const { isUnlocked } = useFeatureGate('health');
  const canAddRecord = useCareHorses().horses.length > 0;
  const refresh = useRefresh();
  const rows = GROUP_NAMES.flatMap(groupName =>
    dueCare[groupName].map((reminder, index) => ({
      id: reminder.id,
      reminder,
      heading: index === 0 ? t(`groups.${groupName}`) : null,
    })),
  );

  return (
    <ListScreen
      title={t('reminders.title')}
      header={rows.length > 0 ? <AlertsOffBanner /> : null}
      data={rows}
      renderItem={({ item }) => (
        <Stack gap="sm">
          <ListHeading title={item.heading} />
          <ReminderRow reminder={item.reminder} />
        </Stack>
      )}
      isLoading={dueCare.isLoading}
      onRefresh={refresh}
      emptyState={
        isUnlocked || canAddRecord ? (
          <EmptyState
            icon={BellRing}
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
          />
        ) : (
          <LockedState
            feature="health"
            title={t('locked.title')}
            message={t('locked.message')}
          />
        )
      }
      footer={
        canAddRecord ? (
          <PillButton
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('HealthForm')}
          />
        ) : null
      }
    />
  );
};
