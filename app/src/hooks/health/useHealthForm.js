import {
  healthFormSchema,
  healthRecordType,
} from '@hoofspoor/shared/health/records.js';
import { hasOpenReminder } from '@hoofspoor/shared/health/reminders.js';
import {
  splitEntryByHorse,
  suggestDose,
  suggestNextDue,
} from '@hoofspoor/shared/health/suggestions.js';
import { DOSES_BY_DISEASE } from '@hoofspoor/shared/health/vaccinations.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/index.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useFindPreviousRecord } from './useHealthRecords.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useSuggestedValue } from '../useSuggestedValue.js';

/** Edits `record` if one is given, otherwise creates a record for each chosen horse. */
export const useHealthForm = ({ record, defaultValues, onSaved }) => {
  const user = useCurrentUser();
  const { createRecord, updateRecord } = useRecordActions(healthRecordType);
  const findPreviousRecord = useFindPreviousRecord();
  const [openedRecord] = useState(record);
  const localFields = {
    authorId: user.id,
    authorName: user.displayName,
    reminderState: 'scheduled',
  };

  return useSchemaForm({
    schema: healthFormSchema,
    defaultValues,
    async onSubmit(formValues) {
      const { horseIds, ...entry } = formValues;
      if (openedRecord) {
        const isRescheduled = entry.nextDue !== openedRecord.nextDue;
        await updateRecord(openedRecord, entry, {
          localFields: isRescheduled ? { reminderState: 'scheduled' } : {},
        });
      } else {
        for (const values of splitEntryByHorse(
          formValues,
          findPreviousRecord,
        )) {
          await createRecord(values, { localFields });
        }
      }
      onSaved(horseIds.length);
    },
  });
};

/** The form's current values that other fields depend on. */
export const useWatchedEntry = ({ control }) => {
  const [horseIds, kind, disease, dose, date, nextDue, product] = useWatch({
    control,
    name: ['horseIds', 'kind', 'disease', 'dose', 'date', 'nextDue', 'product'],
  });
  const entry = { horseIds, kind, date, nextDue, product };
  // The form keeps a disease and dose that were chosen before the kind or disease changed.
  if (kind !== 'vaccination' || !disease) {
    return { ...entry, disease: null, dose: null };
  }
  const isValidDose = DOSES_BY_DISEASE[disease].includes(dose);
  return { ...entry, disease, dose: isValidDose ? dose : null };
};

/** Fills in a new entry's dose and next due date. */
export const useEntrySuggestions = form => {
  const { horseIds, ...entry } = useWatchedEntry(form);
  const findPreviousRecord = useFindPreviousRecord();
  const previousRecord =
    horseIds.length === 1
      ? findPreviousRecord({ ...entry, horseId: horseIds[0] })
      : null;

  useSuggestedValue(form, 'dose', suggestDose(entry, previousRecord));
  useSuggestedValue(form, 'nextDue', suggestNextDue(entry, previousRecord));
};

/** The due dates of the open reminders that saving the new entry would close. */
export const useReplacedDueDates = form => {
  const entry = useWatchedEntry(form);
  const findPreviousRecord = useFindPreviousRecord();
  return splitEntryByHorse(entry, findPreviousRecord).flatMap(values => {
    const previousRecord = findPreviousRecord(values);
    const isReplaced =
      hasOpenReminder(previousRecord) &&
      previousRecord.nextDue !== values.nextDue;
    return isReplaced ? [previousRecord.nextDue] : [];
  });
};
