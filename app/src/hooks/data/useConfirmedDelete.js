import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/index.js';
import { useRecordActions } from './useRecordActions.js';

/**
 * Returns a function that asks, deletes `record`, then calls `onDeleted`.
 * Its other options go to confirmAction.
 */
export const useConfirmedDelete = recordType => {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordActions(recordType);

  return async (record, { onDeleted, ...confirmation }) => {
    const isConfirmed = await confirmAction({
      confirmLabel: t('actions.delete'),
      isDestructive: true,
      ...confirmation,
    });
    if (isConfirmed) {
      await deleteRecord(record);
      onDeleted?.();
    }
  };
};
