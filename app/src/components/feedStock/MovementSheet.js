import { movementFormSchema } from '@hoofspoor/shared/feedStock.js';
import { useTranslation } from 'react-i18next';
import { useAddMovement } from '../../hooks/useFeedStock.js';
import { useSastToday } from '../../hooks/useToday.js';
import { DateField, FormSheet, NumberField, useSchemaForm } from '../index.js';

/** `kind` is 'delivery' or 'stocktake'. */
export const MovementSheet = ({ item, kind, onClose }) => {
  const { t } = useTranslation('feedStock');
  const today = useSastToday();
  const addMovement = useAddMovement();
  const form = useSchemaForm({
    schema: movementFormSchema,
    defaultValues: { date: today },
    async onSubmit(values) {
      await addMovement(item, { ...values, kind });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(`${kind}.title`)}
      subtitle={item.name}
      form={form}
      onClose={onClose}
    >
      <NumberField
        name="packCount"
        label={t(`${kind}.quantity`)}
        hint={t(`${kind}.hint`)}
        unit={t(`packUnits.${item.packKind}`)}
      />
      <DateField name="date" label={t('labels.date')} maximumDate={today} />
    </FormSheet>
  );
};
