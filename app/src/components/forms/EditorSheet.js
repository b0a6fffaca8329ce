import { Sheet } from '../feedback/Sheet.js';
import { Form } from './Form.js';
import { SubmitButton } from './SubmitButton.js';
import { confirmDiscard, useHasUnsavedChanges } from './unsavedChanges.js';

export const EditorSheet = ({
  form,
  submitLabel,
  onClose,
  children,
  ...sheetProps
}) => {
  const hasUnsavedChanges = useHasUnsavedChanges(form);

  const requestClose = async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      form.reset();
      onClose();
    }
  };

  return (
    <Sheet
      onClose={requestClose}
      footer={<SubmitButton form={form} label={submitLabel} variant="dark" />}
      {...sheetProps}
    >
      <Form form={form}>{children}</Form>
    </Sheet>
  );
};
