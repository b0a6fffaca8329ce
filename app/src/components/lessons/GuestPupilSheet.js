import { guestPupilType } from '@hoofspoor/shared/lessons.js';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { EditorSheet, TextField } from '../index.js';

/** Adds a pupil without an account, or edits `guest`. */
export const GuestPupilSheet = ({ guest, onClose, onDelete }) => {
  const { t } = useTranslation('lessons');
  const form = useRecordForm({
    recordType: guestPupilType,
    record: guest,
    defaultValues: { name: '', phone: '' },
    onSaved: onClose,
  });
  return (
    <EditorSheet
      title={t(guest ? 'pupils.edit' : 'pupils.add')}
      subtitle={t('pupils.guestHint')}
      form={form}
      onClose={onClose}
      onDelete={onDelete}
    >
      <TextField name="name" kind="name" label={t('labels.name')} />
      <TextField
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        isOptional
      />
    </EditorSheet>
  );
};
