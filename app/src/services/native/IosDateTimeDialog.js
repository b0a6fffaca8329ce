import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton, Sheet } from '../../components/index.js';

const clampDate = (date, minimumDate, maximumDate) => {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
};

export const IosDateTimeDialog = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const { i18n } = useTranslation();
  // UIDatePicker clamps the date that it displays without emitting a change.
  const [selectedDate, setSelectedDate] = useState(() =>
    clampDate(value, minimumDate, maximumDate),
  );

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <PillButton
          label={confirmLabel}
          variant="dark"
          onPress={() => onConfirm(selectedDate)}
        />
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={`${i18n.language}-ZA`}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
