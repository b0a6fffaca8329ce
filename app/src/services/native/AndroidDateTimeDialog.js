import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// Uses the imperative API: the library's component reopens the dialog, and
// resets the selection, whenever a callback prop changes identity.
export const AndroidDateTimeDialog = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const handleConfirm = useEffectEvent(date => onConfirm(date));
  const handleCancel = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
