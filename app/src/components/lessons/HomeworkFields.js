import { findExercise } from '@hoofspoor/shared/exercises/index.js';
import { MAX_TASK_COUNT } from '@hoofspoor/shared/lessonReports.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { IconButton, PillButton, Row, Section, TextField } from '../index.js';
import { ExercisePickerSheet } from './ExercisePickerSheet.js';

const TaskField = ({ index, exerciseId, onRemove }) => {
  const { t } = useTranslation('lessons');
  const exercise = findExercise(exerciseId);
  const number = index + 1;
  return (
    <TextField
      name={`homework.${index}.text`}
      label={t('homework.task', { number })}
      hint={exercise && t('homework.linkedExercise', { title: exercise.title })}
      button={
        <IconButton
          icon={Trash2}
          variant="plain"
          size="small"
          label={t('homework.removeTask', { number })}
          onPress={onRemove}
        />
      }
    />
  );
};

export const HomeworkFields = () => {
  const { t } = useTranslation('lessons');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fields, append, remove } = useFieldArray({ name: 'homework' });

  const addBlankTask = () =>
    append({ id: createUuid(), text: '', exerciseId: null });

  const addExerciseTask = exercise => {
    append(
      { id: createUuid(), text: exercise.title, exerciseId: exercise.id },
      { shouldFocus: false },
    );
    setIsPickerOpen(false);
  };

  return (
    <Section title={t('homework.title')}>
      {fields.map((field, index) => (
        <TaskField
          key={field.id}
          index={index}
          exerciseId={field.exerciseId}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_TASK_COUNT ? (
        <Row isWrapping>
          <PillButton
            variant="secondary"
            size="small"
            icon={Plus}
            label={t('homework.addTask')}
            onPress={addBlankTask}
          />
          <PillButton
            variant="secondary"
            size="small"
            icon={BookOpen}
            label={t('homework.addExercise')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      ) : null}
      {isPickerOpen ? (
        <ExercisePickerSheet
          onSelect={addExerciseTask}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Section>
  );
};
