import {
  expenseFormSchema,
  expenseType,
  getSubjectId,
} from '@hoofspoor/shared/books/expenses.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { useState } from 'react';
import { useSchemaForm } from '../../components/index.js';
import { useContractOptions } from '../stable/useContractOptions.js';
import { useHorses } from '../horses/useHorses.js';
import { useRecordActions } from '../data/useRecordActions.js';
import { useRecords } from '../data/useRecords.js';
import { useSastToday } from '../useToday.js';

/** The livery horses, the user's horses without a contract, and `expense`'s own. */
const useSubjectOptions = (stableId, expense) => {
  const contractOptions = useContractOptions(stableId);
  const { horses } = useHorses();
  const { records: contracts } = useRecords(liveryContractType, {
    index: 'byHorse',
  });
  const liveryHorseIds = new Set(contracts.map(contract => contract.horseId));
  const options = [
    ...contractOptions,
    ...horses
      .filter(horse => horse.role === 'owner' && !liveryHorseIds.has(horse.id))
      .map(({ id, name }) => ({ value: id, label: name, isOwnHorse: true })),
  ];

  const savedId = expense && getSubjectId(expense);
  if (savedId && !options.some(option => option.value === savedId)) {
    options.push({
      value: savedId,
      label: expense.horseName,
      isOwnHorse: savedId === expense.horseId,
    });
  }
  return options;
};

export const useExpenseForm = ({ stableId, expense, onSaved }) => {
  const today = useSastToday();
  const { createRecord, updateRecord } = useRecordActions(expenseType);
  const [openedExpense] = useState(expense);
  const subjectOptions = useSubjectOptions(stableId, openedExpense);

  const form = useSchemaForm({
    schema: expenseFormSchema,
    defaultValues: expense
      ? { ...expense, subjectId: getSubjectId(expense) }
      : { stableId, date: today, photoKeys: [] },
    async onSubmit({ subjectId, ...fields }) {
      const subject = subjectOptions.find(({ value }) => value === subjectId);
      const values = subject?.isOwnHorse
        ? { ...fields, contractId: null, horseId: subjectId }
        : { ...fields, contractId: subjectId, horseId: null };
      const options = { localFields: { horseName: subject?.label ?? null } };
      onSaved(
        await (openedExpense
          ? updateRecord(openedExpense, values, options)
          : createRecord(values, options)),
      );
    },
  });
  return { form, subjectOptions };
};
