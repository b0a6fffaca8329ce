import { addDaysToDate } from '@hoofspoor/shared/dates.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { endContractSchema } from '@hoofspoor/shared/liveryOnboarding.js';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useSastToday } from '../../hooks/useToday.js';
import { DateField, EditorSheet, useSchemaForm } from '../index.js';

export const EndContractSheet = ({ contract, onClose }) => {
  const { t } = useTranslation('livery');
  const today = useSastToday();
  const { updateRecord } = useRecordActions(liveryContractType);
  const { startDate, noticeDays } = contract;
  const form = useSchemaForm({
    schema: endContractSchema,
    defaultValues: {
      startDate,
      endDate: contract.endDate ?? addDaysToDate(today, noticeDays),
    },
    async onSubmit({ endDate }) {
      await updateRecord(contract, { endDate });
      onClose();
    },
  });

  return (
    <EditorSheet
      title={t('end.title')}
      subtitle={contract.horseName}
      form={form}
      submitLabel={t('end.submit')}
      onClose={onClose}
    >
      <DateField
        name="endDate"
        label={t('contract.endDate')}
        hint={t('end.hint')}
        minimumDate={startDate}
      />
    </EditorSheet>
  );
};
