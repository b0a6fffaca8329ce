import { lessonBookingType } from '@hoofspoor/shared/lessons.js';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { HorseField } from '../horses/HorseField.js';
import { EditorSheet } from '../index.js';

export const LessonHorseSheet = ({ booking, onClose }) => {
  const { t } = useTranslation('lessons');
  const { horses, horsesById } = useHorses();
  const form = useRecordForm({
    recordType: lessonBookingType,
    record: booking,
    getLocalFields: ({ horseId }) => ({
      horseName: horsesById.get(horseId)?.name ?? null,
    }),
    onSaved: onClose,
  });
  return (
    <EditorSheet title={t('lesson.chooseHorse')} form={form} onClose={onClose}>
      <HorseField horses={horses} isOptional />
    </EditorSheet>
  );
};
