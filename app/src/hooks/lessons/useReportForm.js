import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import { hasLessonStarted, lessonSlotType } from '@hoofspoor/shared/lessons.js';
import { useAccountStore } from '../account/useAccount.js';
import { useLessonActions } from './useLessonActions.js';
import { useRecordForm } from '../data/useRecordForm.js';

/** Writes or edits the `report` of `booking`. Saving also completes a slot that has started. */
export const useReportForm = ({ booking, report, onSaved }) => {
  const store = useAccountStore();
  const { completeSlot } = useLessonActions();

  const completeStartedSlot = async () => {
    const slot = await store.getRecord(lessonSlotType, booking.slotId);
    if (slot?.status === 'scheduled' && hasLessonStarted(slot, Date.now())) {
      await completeSlot(slot);
    }
  };

  return useRecordForm({
    recordType: lessonReportType,
    record: report,
    defaultValues: { bookingId: booking.id, summary: '', homework: [] },
    getLocalFields: () =>
      report ? {} : { isViewerCoach: true, doneTaskIds: [] },
    onSaved: async () => {
      await completeStartedSlot();
      onSaved();
    },
  });
};
