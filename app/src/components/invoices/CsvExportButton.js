import {
  EXPORT_KINDS,
  exportSchema,
  getExportFilename,
} from '@hoofspoor/shared/books/exports.js';
import { addMonthsToDate, getMonthStart } from '@hoofspoor/shared/dates.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSastToday } from '../../hooks/useToday.js';
import { useShareDownload } from '../../hooks/data/useShareDownload.js';
import {
  DateField,
  EditorSheet,
  SegmentedField,
  TextButton,
  useSchemaForm,
} from '../index.js';

/** Stays open after sharing, because a bookkeeper usually needs every kind. */
const CsvExportSheet = ({ stableId, defaultKind, onClose }) => {
  const { t } = useTranslation('invoices');
  const today = useSastToday();
  const shareDownload = useShareDownload();
  const form = useSchemaForm({
    schema: exportSchema,
    defaultValues: {
      kind: defaultKind,
      firstDate: addMonthsToDate(getMonthStart(today), -1),
      lastDate: today,
    },
    async onSubmit(values) {
      const { kind, firstDate, lastDate } = values;
      await shareDownload({
        path: `/api/stables/${stableId}/csv?kind=${kind}&firstDate=${firstDate}&lastDate=${lastDate}`,
        filename: getExportFilename(values),
        mimeType: 'text/csv',
      });
    },
  });

  return (
    <EditorSheet
      title={t('csv.title')}
      form={form}
      submitLabel={t('csv.submit')}
      onClose={onClose}
    >
      <SegmentedField
        name="kind"
        label={t('csv.kind')}
        options={EXPORT_KINDS.map(value => ({
          value,
          label: t(`csv.kinds.${value}`),
        }))}
      />
      <DateField name="firstDate" label={t('csv.firstDate')} />
      <DateField name="lastDate" label={t('csv.lastDate')} />
    </EditorSheet>
  );
};

export const CsvExportButton = sheetProps => {
  const { t } = useTranslation('invoices');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        icon={FileSpreadsheet}
        label={t('csv.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <CsvExportSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
};
