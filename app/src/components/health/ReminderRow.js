import { isReminderOpen } from '@hoofspoor/shared/health/reminders.js';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import {
  formatCareName,
  formatReminderStatus,
  formatReminderTitle,
} from '../../utils/careText.js';
import { formatShortDate } from '../../utils/format.js';
import { IconButton, ListRow, OptionSheet } from '../index.js';
import { getReminderTone, KIND_ICONS } from './careAppearance.js';
import { useReminderOptions } from './useReminderOptions.js';

const ReminderSheet = ({ reminder, onClose }) => (
  <OptionSheet
    isOpen
    onClose={onClose}
    title={formatCareName(reminder.record)}
    subtitle={reminder.horseName}
    options={useReminderOptions(reminder)}
  />
);

export const ReminderRow = ({ reminder }) => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatReminderTitle(reminder);

  return (
    <>
      <ListRow
        isCard
        icon={KIND_ICONS[reminder.record.kind]}
        tone={getReminderTone(reminder)}
        title={title}
        subtitle={`${formatReminderStatus(reminder, today)} · ${formatShortDate(reminder.dueDate)}`}
        hasChevron={!isReminderOpen(reminder)}
        onPress={() =>
          navigation.navigate('HealthRecord', { recordId: reminder.id })
        }
        trailing={
          isReminderOpen(reminder) ? (
            <IconButton
              icon={Check}
              size="small"
              label={t('reminders.resolve', { title })}
              onPress={() => setIsSheetOpen(true)}
            />
          ) : null
        }
      />
      {isSheetOpen ? (
        <ReminderSheet
          reminder={reminder}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
};
