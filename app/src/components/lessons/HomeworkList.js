import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import { CheckRow, IconButton, ListGroup } from '../index.js';

const ExerciseButton = ({ task }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={BookOpen}
      size="small"
      label={t('homework.openExercise', { title: task.text })}
      onPress={() =>
        navigation.navigate('Exercise', {
          exerciseId: task.exerciseId,
          isHomework: true,
        })
      }
    />
  );
};

export const HomeworkList = ({ report, title }) => {
  const { setTaskState } = useLessonActions();
  return (
    <ListGroup title={title}>
      {report.homework.map(task => (
        <CheckRow
          key={task.id}
          title={task.text}
          isChecked={report.doneTaskIds.includes(task.id)}
          isStruckWhenChecked
          onChange={isDone => setTaskState(report, { taskId: task.id, isDone })}
          trailing={task.exerciseId ? <ExerciseButton task={task} /> : null}
        />
      ))}
    </ListGroup>
  );
};
