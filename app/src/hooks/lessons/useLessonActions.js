import {
  applyTaskState,
  lessonReportType,
} from '@hoofspoor/shared/lessonReports.js';
import {
  lessonBookingType,
  lessonSlotType,
} from '@hoofspoor/shared/lessons.js';
import { useCurrentUser } from '../account/useAccount.js';
import { useRecordActions } from '../data/useRecordActions.js';

const buildLocalBookingFields = ({ startsAt, durationMin, venue }, coach) => ({
  startsAt,
  durationMin,
  venue,
  coachId: coach.id,
  coachName: coach.displayName,
  status: 'booked',
  // Unlike `isPending`, this is not set by a later edit of a confirmed booking.
  isUnconfirmed: true,
});

/** Queued writes, each with the fields that the server will compute. */
export const useLessonActions = () => {
  const user = useCurrentUser();
  const slotActions = useRecordActions(lessonSlotType);
  const bookingActions = useRecordActions(lessonBookingType);
  const reportActions = useRecordActions(lessonReportType);

  return {
    bookAsRider: ({ slot, coach, horse }) =>
      bookingActions.createRecord(
        { slotId: slot.id, riderId: user.id, horseId: horse?.id ?? null },
        {
          localFields: {
            ...buildLocalBookingFields(slot, coach),
            isViewerCoach: false,
            pupilId: user.id,
            pupilName: user.displayName,
            horseName: horse?.name ?? null,
          },
        },
      ),

    bookPupil: ({ slot, pupil, includesLaterSlots }) =>
      bookingActions.createRecord(
        {
          slotId: slot.id,
          riderId: pupil.isGuest ? null : pupil.id,
          guestId: pupil.isGuest ? pupil.id : null,
        },
        {
          requestFields: { includesLaterSlots },
          localFields: {
            ...buildLocalBookingFields(slot, user),
            isViewerCoach: true,
            pupilId: pupil.id,
            pupilName: pupil.name,
          },
        },
      ),

    cancelBooking: (booking, { includesLaterSlots }) =>
      bookingActions.runAction(booking, 'cancel', {
        body: { includesLaterSlots },
        localFields: { status: 'cancelled' },
      }),

    cancelSlot: (slot, { includesLaterSlots }) =>
      slotActions.runAction(slot, 'cancel', {
        body: { includesLaterSlots },
        localFields: { status: 'cancelled' },
      }),

    completeSlot: slot =>
      slotActions.runAction(slot, 'complete', {
        localFields: { status: 'completed' },
      }),

    reopenSlot: slot =>
      slotActions.runAction(slot, 'reopen', {
        localFields: { status: 'scheduled' },
      }),

    setTaskState: (report, taskState) =>
      reportActions.runAction(report, 'task-state', {
        body: taskState,
        localFields: {
          doneTaskIds: applyTaskState(report.doneTaskIds, taskState),
        },
      }),
  };
};
