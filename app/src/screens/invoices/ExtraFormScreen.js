import { extraBatchSchema, extraType } from '@hoofspoor/shared/books/extras.js';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  SelectField,
  showToast,
  useSchemaForm,
} from '../../components/index.js';
import { ExtraFields } from '../../components/invoices/ExtraFields.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useContractOptions } from '../../hooks/stable/useContractOptions.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { useSastToday } from '../../hooks/useToday.js';

const NewExtrasForm = ({ stableId, navigation }) => {
  const { t } = useTranslation('invoices');
  const today = useSastToday();
  const options = useContractOptions(stableId);
  const { createRecord } = useRecordActions(extraType);
  const form = useSchemaForm({
    schema: extraBatchSchema,
    defaultValues: {
      stableId,
      contractIds: [],
      kind: 'farrier',
      quantity: 1,
      date: today,
    },
    async onSubmit({ contractIds, ...values }) {
      for (const contractId of contractIds) {
        const option = options.find(({ value }) => value === contractId);
        await createRecord(
          { ...values, contractId },
          { localFields: { horseName: option?.label } },
        );
      }
      showToast(t('extras.logged', { count: contractIds.length }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('extras.add')} form={form}>
      <SelectField
        name="contractIds"
        label={t('extras.horses')}
        hint={t('extras.horsesHint')}
        options={options}
        emptyMessage={t('extras.noHorses')}
        isMultiple
      />
      <ExtraFields />
    </FormScreen>
  );
};

const EditExtraForm = ({ extra, navigation }) => {
  const { t } = useTranslation('invoices');
  const confirmDelete = useConfirmedDelete(extraType);
  const form = useRecordForm({
    recordType: extraType,
    record: extra,
    onSaved: () => navigation.goBack(),
  });

  const deleteExtra = () =>
    confirmDelete(extra, {
      title: t('extras.deleteTitle'),
      message: t('extras.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <FormScreen
      title={t('extras.edit')}
      subtitle={extra.horseName}
      form={form}
      onDelete={deleteExtra}
    >
      <ExtraFields />
    </FormScreen>
  );
};

export const ExtraFormScreen = ({ navigation, route }) => {
  const { stableId, extraId } = route.params;
  return (
    <RecordLoader recordType={extraType} id={extraId}>
      {extra =>
        extra ? (
          <EditExtraForm extra={extra} navigation={navigation} />
        ) : (
          <NewExtrasForm stableId={stableId} navigation={navigation} />
        )
      }
    </RecordLoader>
  );
};
