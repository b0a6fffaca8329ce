import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonActions } from '../../hooks/useLessonActions.js';
import { useLaterSlotCount } from '../../hooks/useLessons.js';
import { confirmAction, OptionSheet, PillButton } from '../index.js';

export const CancelSlotButton = ({ slot, onCancelled }) => {
  const { t } = useTranslation('lessons');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
  const cancelOneSlot = () =>
    confirmCancellation({ includesLaterSlots: false });
  const cancelSeries = () => confirmCancellation({ includesLaterSlots: true });

  return (
    <>
      <PillButton
        variant="danger"
        label={t('slot.cancel', { count: 1 })}
        onPress={
          laterSlotCount > 0 ? () => setIsSheetOpen(true) : cancelOneSlot
        }
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('slot.cancelScope')}
        options={[
          { label: t('slot.thisWeekOnly'), onPress: cancelOneSlot },
          { label: t('slot.thisAndLaterWeeks'), onPress: cancelSeries },
        ]}
      />
    </>
  );
};
