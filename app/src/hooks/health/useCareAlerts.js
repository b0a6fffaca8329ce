import { planAlerts } from '@hoofspoor/shared/health/reminders.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { getCareAlertId } from '../../store/health/careAlerts.js';
import {
  formatReminderLine,
  formatReminderStatus,
  formatReminderTitle,
} from '../../utils/careText.js';
import { useAccountStore } from '../account/useAccount.js';
import { useNotificationPermission } from '../useNotificationPermission.js';
import { useReminders } from './useReminders.js';
import { useSetting } from '../data/useSetting.js';

export const CARE_ALERTS_SETTING = 'notifications.careReminders';
const MAX_BODY_LINE_COUNT = 5;

export const useCareAlertsSetting = () => useSetting(CARE_ALERTS_SETTING, true);

const buildAlertContent = ({ date, reminders }, t) => {
  if (reminders.length > 1) {
    return {
      title: t('alerts.mergedTitle', { count: reminders.length }),
      body: reminders
        .slice(0, MAX_BODY_LINE_COUNT)
        .map(dueReminder => formatReminderLine(dueReminder, date))
        .join('\n'),
      data: { screen: 'Reminders' },
    };
  }
  const [reminder] = reminders;
  return {
    title: formatReminderTitle(reminder),
    body: formatReminderStatus(reminder, date),
    data: { screen: 'HealthRecord', recordId: reminder.id },
  };
};

const buildNotifications = (reminders, t) =>
  planAlerts(reminders, Date.now()).map(alert => ({
    id: getCareAlertId(alert.date),
    channel: { id: 'care', name: t('reminders.title') },
    fireAt: alert.fireAt,
    ...buildAlertContent(alert, t),
  }));

/** Keeps the phone's scheduled notifications equal to the user's open reminders. */
export const useCareAlerts = () => {
  const { t } = useTranslation('health');
  const { crashReports } = useServices();
  const { careAlerts } = useAccountStore();
  const { reminders, isLoading } = useReminders();
  const setting = useCareAlertsSetting();
  const { permission, requestPermission } = useNotificationPermission();

  const isReady = !isLoading && !setting.isLoading && permission !== undefined;
  const isEnabled = setting.value && permission === 'granted';
  const shouldRequestPermission =
    isReady &&
    setting.value &&
    permission === 'undetermined' &&
    reminders.length > 0;

  useEffect(() => {
    if (shouldRequestPermission) {
      requestPermission().catch(crashReports.recordError);
    }
  }, [shouldRequestPermission, requestPermission, crashReports]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const scheduleAlerts = () =>
      careAlerts.replaceAlerts(
        isEnabled ? buildNotifications(reminders, t) : [],
      );

    scheduleAlerts();
    // Replanning refills delivered slots and applies a changed time zone.
    const subscription = AppState.addEventListener('change', scheduleAlerts);
    return () => subscription.remove();
  }, [isReady, isEnabled, reminders, careAlerts, t]);
};
