import { feedPlanType, MEALS } from '@hoofspoor/shared/feedStock.js';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { ChipsField, EditorSheet, NumberField } from '../index.js';

const DEFAULT_MEALS = ['morning', 'evening'];

/** Adds one of `items` to the plan of `recipient`, or edits `plan`. */
export const FeedPlanSheet = ({ recipient, items, plan, onClose }) => {
  const { t } = useTranslation('feedStock');
  const confirmDelete = useConfirmedDelete(feedPlanType);
  const form = useRecordForm({
    recordType: feedPlanType,
    record: plan,
    defaultValues: { ...recipient, meals: DEFAULT_MEALS },
    getLocalFields: ({ feedItemId }) => ({
      ...recipient,
      feedName: items.find(item => item.id === feedItemId).name,
    }),
    onSaved: onClose,
  });

  const deletePlan = () =>
    confirmDelete(plan, {
      title: t('plan.deleteTitle', { name: plan.feedName }),
      message: t('plan.deleteMessage', { name: plan.horseName }),
      onDeleted: onClose,
    });

  return (
    <EditorSheet
      title={t(plan ? 'plan.edit' : 'plan.add')}
      subtitle={recipient.horseName}
      form={form}
      onClose={onClose}
      onDelete={plan ? deletePlan : undefined}
    >
      <ChipsField
        name="feedItemId"
        label={t('plan.feed')}
        options={items.map(item => ({ value: item.id, label: item.name }))}
      />
      <NumberField
        name="amountPerFeedKg"
        label={t('plan.amount')}
        unit={t('units.kg')}
      />
      <ChipsField
        name="meals"
        label={t('plan.meals')}
        isMultiple
        options={MEALS.map(meal => ({
          value: meal,
          label: t(`meals.${meal}`),
        }))}
      />
    </EditorSheet>
  );
};
