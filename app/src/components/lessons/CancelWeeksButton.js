import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, PillButton } from '../index.js';

/** Calls `onCancel({includesLaterSlots})`, after asking which weeks if `hasLaterWeeks`. */
export const CancelWeeksButton = ({ label, hasLaterWeeks, onCancel }) => {
  const { t } = useTranslation('lessons');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancelOneWeek = () => onCancel({ includesLaterSlots: false });
  const cancelSeries = () => onCancel({ includesLaterSlots: true });

  return (
    <>
      <PillButton
        variant="danger"
        label={label}
        onPress={hasLaterWeeks ? () => setIsSheetOpen(true) : cancelOneWeek}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('slot.cancelScope')}
        options={[
          { label: t('slot.thisWeekOnly'), onPress: cancelOneWeek },
          { label: t('slot.thisAndLaterWeeks'), onPress: cancelSeries },
        ]}
      />
    </>
  );
};
