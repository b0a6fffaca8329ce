import {
  healthFormSchema,
  healthRecordType,
} from '@hoofspoor/shared/health/records.js';
import {
  suggestDose,
  suggestNextDue,
} from '@hoofspoor/shared/health/suggestions.js';
import { DOSES_BY_DISEASE } from '@hoofspoor/shared/health/vaccinations.js';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../components/index.js';
import { useCurrentUser } from './useAccount.js';
import { usePreviousRecords } from './useHealthRecords.js';
import { useRecordActions } from './useRecordActions.js';

/** Edits `record` if one is given, otherwise creates a record for each chosen horse. */
export const useHealthForm = ({ record, defaultValues, onSaved }) => {
  const user = useCurrentUser();
  const { createRecord, updateRecord } = useRecordActions(healthRecordType);
  const [openedRecord] = useState(record);
  const localFields = {
    authorId: user.id,
    authorName: user.displayName,
    reminderState: 'scheduled',
  };

  return useSchemaForm({
    schema: healthFormSchema,
    defaultValues,
    async onSubmit({ horseIds, ...entry }) {
      if (openedRecord) {
        const isRescheduled = entry.nextDue !== openedRecord.nextDue;
        await updateRecord(openedRecord, entry, {
          localFields: isRescheduled ? { reminderState: 'scheduled' } : {},
        });
      } else {
        for (const horseId of horseIds) {
          await createRecord({ ...entry, horseId }, { localFields });
        }
      }
      onSaved(horseIds.length);
    },
  });
};

/** The form's current values that other fields depend on. */
export const useWatchedEntry = ({ control }) => {
  const [horseIds, kind, disease, dose, date] = useWatch({
    control,
    name: ['horseIds', 'kind', 'disease', 'dose', 'date'],
  });
  // The form keeps a disease and dose that were chosen before the kind or disease changed.
  if (kind !== 'vaccination' || !disease) {
    return { horseIds, kind, date, disease: null, dose: null };
  }
  const isValidDose = DOSES_BY_DISEASE[disease].includes(dose);
  return { horseIds, kind, date, disease, dose: isValidDose ? dose : null };
};

/** Keeps the field `name`, initially null, at `suggestion` until the user changes it. */
const useSuggestedValue = ({ getValues, setValue }, name, suggestion) => {
  const appliedValueRef = useRef(null);
  useEffect(() => {
    if (getValues(name) === appliedValueRef.current) {
      setValue(name, suggestion, { shouldValidate: suggestion !== null });
      appliedValueRef.current = suggestion;
    }
  }, [getValues, setValue, name, suggestion]);
};

/** Fills in a new entry's dose and next due date. Returns the records that it follows. */
export const useEntrySuggestions = form => {
  const entry = useWatchedEntry(form);
  const previousRecords = usePreviousRecords(entry).filter(
    record => record.date <= entry.date,
  );
  const previousRecord =
    entry.horseIds.length === 1 ? previousRecords[0] : null;

  useSuggestedValue(form, 'dose', suggestDose(entry, previousRecord));
  useSuggestedValue(form, 'nextDue', suggestNextDue(entry, previousRecord));
  return previousRecords;
};
