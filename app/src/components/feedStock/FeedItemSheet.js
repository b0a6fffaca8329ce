import {
  feedItemFormSchema,
  feedItemType,
  PACK_KINDS,
} from '@hoofspoor/shared/feedStock.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddMovement } from '../../hooks/stable/useFeedStock.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  EditorSheet,
  MoneyField,
  NumberField,
  SegmentedField,
  TextField,
  useSchemaForm,
} from '../index.js';

const DEFAULT_VALUES = { packKind: 'bag', packKg: 40 };

/** Adds a feed item, or edits `item`. */
export const FeedItemSheet = ({ stableId, item, onClose }) => {
  const { t } = useTranslation('feedStock');
  const today = useSastToday();
  const { createRecord, updateRecord } = useRecordActions(feedItemType);
  const addMovement = useAddMovement();
  const [openedItem] = useState(item);

  const createItem = async (values, packCount) => {
    const newItem = await createRecord(values, {
      localFields: { stockKg: 0, stockDate: today },
    });
    if (packCount) {
      await addMovement(newItem, { kind: 'stocktake', date: today, packCount });
    }
  };

  const form = useSchemaForm({
    schema: feedItemFormSchema,
    defaultValues: { ...DEFAULT_VALUES, stableId, ...openedItem },
    async onSubmit({ openingPackCount, ...values }) {
      await (openedItem
        ? updateRecord(openedItem, values)
        : createItem(values, openingPackCount));
      onClose();
    },
  });
  const packUnit = t(`packUnits.${form.watch('packKind')}`);

  return (
    <EditorSheet
      title={t(item ? 'item.edit' : 'item.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('labels.name')}
        suggestions={t('item.suggestions', { returnObjects: true })}
      />
      <SegmentedField
        name="packKind"
        label={t('item.packKind')}
        options={PACK_KINDS.map(kind => ({
          value: kind,
          label: t(`packKinds.${kind}`),
        }))}
      />
      <NumberField
        name="packKg"
        label={t('item.packKg')}
        unit={t('units.kg')}
      />
      <MoneyField
        name="packPriceCents"
        label={t('item.packPrice')}
        isOptional
      />
      <NumberField
        name="reorderPackCount"
        label={t('item.reorderLevel')}
        hint={t('item.reorderHint')}
        unit={packUnit}
      />
      {item ? null : (
        <NumberField
          name="openingPackCount"
          label={t('item.openingStock')}
          unit={packUnit}
          isOptional
        />
      )}
    </EditorSheet>
  );
};
