import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import { formatReminderStatus } from '../../utils/careText.js';
import { formatShortDate } from '../../utils/format.js';
import { ListGroup, ListRow, Section, StatusTile } from '../index.js';
import { getReminderTone } from './careAppearance.js';
import { useReminderOptions } from './useReminderOptions.js';

export const ReminderSection = ({ reminder }) => {
  const { t } = useTranslation('health');
  const today = useToday();
  const options = useReminderOptions(reminder);
  return (
    <Section title={t('record.reminder')}>
      <StatusTile
        title={formatShortDate(reminder.dueDate)}
        value={formatReminderStatus(reminder, today)}
        detail={
          reminder.state === 'scheduled' ? t('form.reminderHint') : undefined
        }
        tone={getReminderTone(reminder)}
        testID="reminder-status"
      />
      <ListGroup>
        {options.map(({ label, ...option }) => (
          <ListRow key={label} title={label} hasChevron={false} {...option} />
        ))}
      </ListGroup>
    </Section>
  );
};
