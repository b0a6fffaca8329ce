import { lessonHorseSchema } from '@hoofspoor/shared/lessons.js';
import { useTranslation } from 'react-i18next';
import { kindColors } from '../../constants/theme.js';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import { formatShortDate, joinDetails } from '../../utils/format.js';
import { formatLessonTimes, formatVacancies } from '../../utils/lessonText.js';
import { HorseField } from '../horses/HorseField.js';
import { AppText, EditorSheet, useSchemaForm } from '../index.js';

export const BookSlotSheet = ({ slot, coach, horses, onBooked, onClose }) => {
  const { t } = useTranslation('lessons');
  const { bookAsRider } = useLessonActions();
  const form = useSchemaForm({
    schema: lessonHorseSchema,
    defaultValues: { horseId: horses.length === 1 ? horses[0].id : null },
    async onSubmit({ horseId }) {
      const horse = horses.find(({ id }) => id === horseId);
      onBooked(await bookAsRider({ slot, coach, horse }));
    },
  });

  return (
    <EditorSheet
      kind={formatVacancies(slot.capacity, slot.bookedCount)}
      kindColor={kindColors.lesson}
      title={`${formatShortDate(slot.startsAt)}, ${formatLessonTimes(slot)}`}
      subtitle={joinDetails([coach.displayName, slot.venue])}
      form={form}
      submitLabel={t('booking.submit')}
      onClose={onClose}
    >
      {horses.length > 0 ? (
        <HorseField horses={horses} hint={t('booking.horseHint')} isOptional />
      ) : null}
      <AppText variant="detail" tone="secondary">
        {t('booking.cancellationHint')}
      </AppText>
    </EditorSheet>
  );
};
