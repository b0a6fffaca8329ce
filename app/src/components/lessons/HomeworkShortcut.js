import { listOpenTasks } from '@hoofspoor/shared/lessonReports.js';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useLessonsWithHomework } from '../../hooks/lessons/useLessons.js';
import { ListRow } from '../index.js';

export const HomeworkShortcut = () => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const tasks = useLessonsWithHomework().flatMap(lesson =>
    listOpenTasks(lesson.report),
  );

  if (tasks.length === 0) {
    return null;
  }
  return (
    <ListRow
      isCard
      icon={ListChecks}
      tone="success"
      title={t('homework.title')}
      subtitle={t('homework.openCount', { count: tasks.length })}
      onPress={() => navigation.navigate('Lessons')}
    />
  );
};
