import { guestPupilType } from '@hoofspoor/shared/lessons.js';
import { listVisibleCoaches } from '../access/lessons.js';
import { requireFeature, requireSameUser } from '../access/users.js';
import { guestPupilTable, listOpenSlots } from '../queries/lessons.js';
import {
  emitDiaryUpdate,
  notifyAccountClosed,
} from '../services/lessonNotices.js';
import { lessonBookingResource } from './lessonBookings.js';
import { lessonReportResource } from './lessonReports.js';
import { lessonSlotResource } from './lessonSlots.js';

const guestPupilResource = {
  type: guestPupilType,
  table: guestPupilTable,
  prepareCreate({ user }) {
    requireFeature(user, 'coaching');
    return { coachId: user.id };
  },
  prepareUpdate: ({ user }) => requireFeature(user, 'coaching'),
  prepareDelete: ({ user, record }) => requireSameUser(user, record.coachId),
  afterDelete: request => emitDiaryUpdate(request, request.user.id),
};

export const lessonsFeature = {
  resources: [
    lessonSlotResource,
    guestPupilResource,
    lessonBookingResource,
    lessonReportResource,
  ],
  constraintErrors: {
    lesson_slots_no_overlap: 'slot_overlap',
    lesson_slots_within_capacity: 'lesson_full',
    lesson_bookings_one_per_pupil: 'lesson_already_booked',
    lesson_reports_one_per_booking: 'report_exists',
  },
  beforeUserDelete: notifyAccountClosed,

  registerRoutes(router, context) {
    router.get('/api/coaches', async ({ user }, response) => {
      const visibleCoaches = await listVisibleCoaches({ context, user });
      const openSlots = await listOpenSlots(
        context.database,
        visibleCoaches.map(coach => coach.id),
        context.now(),
      );
      const coaches = visibleCoaches.map(({ id, displayName }) => ({
        id,
        displayName,
        slots: openSlots.filter(slot => slot.coachId === id),
      }));
      response.json({ coaches });
    });
  },
};
