import { useState } from 'react';
import { useSchemaForm } from '../../components/index.js';
import { useRecordActions } from './useRecordActions.js';

/** A form that creates a record, or edits `record` if one is given. */
export const useRecordForm = ({
  recordType,
  schema = recordType.schema,
  record,
  defaultValues,
  getLocalFields = () => ({}),
  onSaved,
}) => {
  const { createRecord, updateRecord } = useRecordActions(recordType);
  // Changes are measured against the copy that the form opened with, so that an
  // edit which syncs in meanwhile is not reverted.
  const [openedRecord] = useState(record);

  return useSchemaForm({
    schema,
    defaultValues: { ...defaultValues, ...openedRecord },
    async onSubmit(values) {
      const options = { localFields: getLocalFields(values) };
      await onSaved(
        await (openedRecord
          ? updateRecord(openedRecord, values, options)
          : createRecord(values, options)),
      );
    },
  });
};
