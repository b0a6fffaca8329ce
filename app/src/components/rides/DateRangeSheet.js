import {
  addDaysToDate,
  getMonthStart,
  getWeekStart,
} from '@hoofspoor/shared/dates.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import {
  AppText,
  Chip,
  DateTimeInput,
  PillButton,
  Row,
  Sheet,
  Stack,
} from '../index.js';

const buildPresets = today => ({
  anyDate: { firstDate: null, lastDate: null },
  thisWeek: { firstDate: getWeekStart(today), lastDate: today },
  thisMonth: { firstDate: getMonthStart(today), lastDate: today },
  last90Days: { firstDate: addDaysToDate(today, -89), lastDate: today },
});

const orderRange = (firstDate, lastDate) =>
  firstDate && lastDate && firstDate > lastDate
    ? { firstDate: lastDate, lastDate: firstDate }
    : { firstDate, lastDate };

const DateBoundInput = ({ label, ...inputProps }) => (
  <Stack gap="sm">
    <AppText variant="label" tone="secondary">
      {label}
    </AppText>
    <DateTimeInput mode="date" label={label} isClearable {...inputProps} />
  </Stack>
);

/** Either of `firstDate` and `lastDate` may be null, for an open range. */
export const DateRangeSheet = ({
  firstDate,
  lastDate,
  onChange,
  isOpen,
  onClose,
}) => {
  const { t } = useTranslation('rides');
  const presets = buildPresets(useToday());

  const selectPreset = range => {
    onChange(range);
    onClose();
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.dates')}
      footer={
        <PillButton
          variant="dark"
          label={t('actions.done')}
          onPress={onClose}
        />
      }
    >
      <Row isWrapping>
        {Object.entries(presets).map(([name, range]) => (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            onPress={() => selectPreset(range)}
          />
        ))}
      </Row>
      <DateBoundInput
        label={t('filters.from')}
        value={firstDate}
        onChange={date => onChange(orderRange(date, lastDate))}
      />
      <DateBoundInput
        label={t('filters.until')}
        value={lastDate}
        onChange={date => onChange(orderRange(firstDate, date))}
      />
    </Sheet>
  );
};
