import { lightFormat } from 'date-fns/lightFormat';
import { Modal } from 'react-native';
import './dateTimePicker.css';

const formatDate = date => (date ? lightFormat(date, 'yyyy-MM-dd') : undefined);

/** `views.DateTimePicker` on the browser's date and time inputs. */
export const DateTimePickerModal = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const initialParts = {
    date: formatDate(value),
    time: lightFormat(value, 'HH:mm'),
  };
  const range = mode === 'date' && {
    min: formatDate(minimumDate),
    max: formatDate(maximumDate),
  };

  const handleSubmit = event => {
    event.preventDefault();
    const { date, time } = {
      ...initialParts,
      [mode]: event.target.elements.selection.value,
    };
    onConfirm(new Date(`${date}T${time}`));
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <form data-testid="date-time-picker" onSubmit={handleSubmit}>
          <label>
            {title}
            <input
              name="selection"
              type={mode}
              defaultValue={initialParts[mode]}
              required
              {...range}
            />
          </label>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
};
