import { useTranslation } from 'react-i18next';
import { confirmAction } from '../components/index.js';
import { useRecordActions } from './useRecordActions.js';

/** Returns a function that asks, deletes, and resolves with whether it deleted. */
export const useConfirmedDelete = recordType => {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordActions(recordType);

  return async (record, { title, message }) => {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(record);
    }
    return isConfirmed;
  };
};
