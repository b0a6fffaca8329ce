import { isReminderOpen } from '@hoofspoor/shared/health/reminders.js';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCareHorses } from '../../hooks/health/useHealthRecords.js';
import { useSetReminderState } from '../../hooks/health/useReminders.js';
import { showToast } from '../index.js';

/** Returns the actions on `reminder` as `{label, subtitle, icon, onPress}`. */
export const useReminderOptions = reminder => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const setReminderState = useSetReminderState();
  const { horses } = useCareHorses();
  const { horseId, kind, disease, product, practitioner } = reminder.record;

  const buildOption = (name, icon, onPress) => ({
    label: t(`reminderActions.${name}.label`),
    subtitle: t(`reminderActions.${name}.subtitle`),
    icon,
    onPress,
  });

  const buildStateOption = (state, icon) =>
    buildOption(state, icon, async () => {
      await setReminderState(reminder, state);
      showToast(t(`reminderActions.${state}.toast`));
    });

  const openHealthForm = () =>
    navigation.navigate('HealthForm', {
      horseIds: [horseId],
      kind,
      disease,
      // Only an unlisted disease needs its product, to stay in the same series.
      product: disease === 'other' ? product : null,
      practitioner,
    });

  if (!isReminderOpen(reminder)) {
    return [buildStateOption('scheduled', BellRing)];
  }
  const stateOptions = [
    buildStateOption('done', Check),
    buildStateOption('dismissed', BellOff),
  ];
  const canAddRecord = horses.some(horse => horse.id === horseId);
  return canAddRecord
    ? [buildOption('log', Plus, openHealthForm), ...stateOptions]
    : stateOptions;
};
