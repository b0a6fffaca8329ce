import { useTranslation } from 'react-i18next';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import { useLaterSlotCount } from '../../hooks/lessons/useLessons.js';
import { confirmAction } from '../index.js';
import { CancelWeeksButton } from './CancelWeeksButton.js';

export const CancelSlotButton = ({ slot, onCancelled }) => {
  const { t } = useTranslation('lessons');
  const laterSlotCount = useLaterSlotCount(slot);
  const { cancelSlot } = useLessonActions();

  const confirmCancellation = async ({ includesLaterSlots }) => {
    const count = includesLaterSlots ? laterSlotCount + 1 : 1;
    const isConfirmed = await confirmAction({
      title: t('slot.cancelTitle', { count }),
      message: t('slot.cancelMessage'),
      confirmLabel: t('slot.cancel', { count }),
      cancelLabel: t('keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelSlot(slot, { includesLaterSlots });
      onCancelled();
    }
  };

  return (
    <CancelWeeksButton
      label={t('slot.cancel', { count: 1 })}
      hasLaterWeeks={laterSlotCount > 0}
      onCancel={confirmCancellation}
    />
  );
};
