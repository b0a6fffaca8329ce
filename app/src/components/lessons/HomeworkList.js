import { useLessonActions } from '../../hooks/useLessonActions.js';
import { CheckRow, ListGroup } from '../index.js';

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
        />
      ))}
    </ListGroup>
  );
};
