import { useTranslation } from 'react-i18next';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import { useLaterBookingCount } from '../../hooks/lessons/useLessons.js';
import { getCounterpartName } from '../../utils/lessonText.js';
import { confirmAction } from '../index.js';
import { CancelWeeksButton } from './CancelWeeksButton.js';

export const CancelBookingButton = ({ booking, hasStarted }) => {
  const { t } = useTranslation('lessons');
  const laterBookingCount = useLaterBookingCount(booking);
  const { cancelBooking } = useLessonActions();

  const confirmCancellation = async ({ includesLaterSlots }) => {
    const count = includesLaterSlots ? laterBookingCount + 1 : 1;
    const willNotify =
      Boolean(booking.riderId) && (!hasStarted || includesLaterSlots);
    const isConfirmed = await confirmAction({
      title: t('lesson.cancelTitle', { count }),
      message: t(
        willNotify ? 'lesson.cancelAndNotifyMessage' : 'lesson.cancelMessage',
        { name: getCounterpartName(booking) },
      ),
      confirmLabel: t('lesson.cancel', { count }),
      cancelLabel: t('keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelBooking(booking, { includesLaterSlots });
    }
  };

  return (
    <CancelWeeksButton
      label={t('lesson.cancel', { count: 1 })}
      hasLaterWeeks={laterBookingCount > 0}
      onCancel={confirmCancellation}
    />
  );
};
