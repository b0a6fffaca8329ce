import {
  getLocalToday,
  toLocalDate,
  toLocalInstant,
  toLocalTime,
} from '@hoofspoor/shared/dates.js';
import { clamp } from 'date-fns/clamp';
import { maxTime } from 'date-fns/constants';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatDate } from '../../utils/format.js';
import { PickerButton } from './PickerButton.js';

const MODES = {
  date: {
    icon: Calendar,
    placeholderKey: 'form.chooseDate',
    formatValue: formatDate,
    parseValue: date => new Date(toLocalInstant(date, '12:00')),
    serializeValue: toLocalDate,
  },
  time: {
    icon: Clock,
    placeholderKey: 'form.chooseTime',
    formatValue: time => time,
    parseValue: time => new Date(toLocalInstant(getLocalToday(), time)),
    serializeValue: toLocalTime,
  },
};

/** `value` is YYYY-MM-DD in date mode and HH:mm in time mode. */
export const DateTimeInput = ({
  mode = 'date',
  label,
  value,
  onChange,
  placeholder,
  minimumDate,
  maximumDate,
  isClearable = false,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholderKey, formatValue, parseValue, serializeValue } =
    MODES[mode];
  const minimum = minimumDate
    ? new Date(toLocalInstant(minimumDate))
    : undefined;
  const maximum = maximumDate
    ? new Date(toLocalInstant(maximumDate, '23:59'))
    : undefined;

  const getInitialValue = () => {
    const initial = value ? parseValue(value) : new Date();
    return clamp(initial, {
      start: minimum ?? initial,
      end: maximum ?? maxTime,
    });
  };
  const confirmValue = selection => {
    setIsOpen(false);
    onChange(serializeValue(selection));
  };

  return (
    <View>
      <PickerButton
        label={label}
        valueText={value ? formatValue(value) : ''}
        placeholder={placeholder ?? t(placeholderKey)}
        icon={icon}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...buttonProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={getInitialValue()}
          minimumDate={minimum}
          maximumDate={maximum}
          title={label}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};
