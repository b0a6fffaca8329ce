import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useOpenReportForm } from '../../hooks/lessons/useOpenReportForm.js';
import { getLessonBadge } from '../../utils/lessonText.js';
import { AgendaRow, IconButton } from '../index.js';

export const SlotPupilRow = ({ lesson }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const openReportForm = useOpenReportForm();
  return (
    <AgendaRow
      kind="lesson"
      title={lesson.pupilName}
      subtitle={lesson.horseName}
      badge={getLessonBadge(lesson)}
      onPress={() => navigation.navigate('Lesson', { bookingId: lesson.id })}
      trailing={
        lesson.report ? null : (
          <IconButton
            icon={NotebookPen}
            size="small"
            label={t('report.writeFor', { name: lesson.pupilName })}
            onPress={() => openReportForm(lesson.id)}
          />
        )
      }
    />
  );
};
