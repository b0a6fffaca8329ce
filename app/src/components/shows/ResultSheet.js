import {
  showEntryFormSchema,
  showEntryType,
} from '@hoofspoor/shared/shows/entries.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kindColors } from '../../constants/theme.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useToday } from '../../hooks/useToday.js';
import { formatEntryTitle } from '../../utils/showText.js';
import { EditorSheet, useSchemaForm } from '../index.js';
import { ResultFields } from './ResultFields.js';

export const ResultSheet = ({ entry, onClose }) => {
  const { t } = useTranslation('shows');
  const { updateRecord } = useRecordActions(showEntryType);
  const today = useToday();
  // Changes are measured against this copy, so that a concurrent edit is not reverted.
  const [openedEntry] = useState(entry);
  const form = useSchemaForm({
    schema: showEntryFormSchema,
    defaultValues: {
      ...openedEntry,
      result: entry.date > today ? 'withdrawn' : 'completed',
    },
    async onSubmit(values) {
      await updateRecord(openedEntry, values);
      onClose();
    },
  });

  return (
    <EditorSheet
      form={form}
      title={t('addResult')}
      kind={formatEntryTitle(entry)}
      kindColor={kindColors.show}
      onClose={onClose}
    >
      <ResultFields />
    </EditorSheet>
  );
};
