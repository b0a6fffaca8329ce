import { packingItemType } from '@hoofspoor/shared/packing.js';
import { PACKING_CATEGORIES } from '@hoofspoor/shared/packingTemplates.js';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { ChipsField, EditorSheet, showToast, TextField } from '../index.js';

/** Adds a custom item to the outing, or edits `item` if one is given. */
export const PackingItemSheet = ({ outingId, item, onClose }) => {
  const { t } = useTranslation('outings');
  const { deleteRecord } = useRecordActions(packingItemType);
  const form = useRecordForm({
    recordType: packingItemType,
    record: item,
    defaultValues: { outingId, category: 'horse' },
    onSaved({ category }) {
      onClose();
      showToast(t('packing.saved', { category: t(`categories.${category}`) }));
    },
  });

  const deleteItem = async () => {
    await deleteRecord(item);
    onClose();
  };

  return (
    <EditorSheet
      title={t(item ? 'packing.edit' : 'packing.add')}
      form={form}
      onClose={onClose}
      onDelete={item ? deleteItem : undefined}
    >
      <TextField
        name="label"
        label={t('fields.item')}
        autoFocus={!item}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ChipsField
        name="category"
        label={t('fields.category')}
        options={PACKING_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
    </EditorSheet>
  );
};
