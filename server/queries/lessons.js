import { GROUP_PEER_IDS_QUERY } from './groups.js';
import { defineTable } from './syncedTable.js';
import { buildEffectiveTierSql } from './users.js';

const MAX_OPEN_SLOTS_PER_COACH = 120;

export const lessonSlotTable = defineTable({ name: 'lesson_slots' });

export const guestPupilTable = defineTable({ name: 'guest_pupils' });

export const lessonBookingTable = defineTable({
  name: 'lesson_bookings',
  select: `
    SELECT lesson_bookings.*, slots.starts_at, slots.duration_min, slots.venue, slots.series_id,
      slots.revision AS slot_revision, coaches.display_name AS coach_name,
      coalesce(riders.display_name, guests.name) AS pupil_name, horses.name AS horse_name,
      lesson_bookings.coach_id = viewer.id AS is_viewer_coach,
      CASE WHEN is_cancelled THEN 'cancelled'
        WHEN slots.status = 'completed' THEN 'completed' ELSE 'booked' END AS status
    FROM lesson_bookings
    CROSS JOIN viewer
    JOIN lesson_slots slots ON slots.id = lesson_bookings.slot_id
    JOIN users coaches ON coaches.id = lesson_bookings.coach_id
    LEFT JOIN users riders ON riders.id = lesson_bookings.rider_id
    LEFT JOIN guest_pupils guests ON guests.id = lesson_bookings.guest_id
    LEFT JOIN horses ON horses.id = lesson_bookings.horse_id`,
});

export const lessonReportTable = defineTable({
  name: 'lesson_reports',
  jsonFields: ['homework'],
  select: `
    SELECT lesson_reports.*, bookings.coach_id, bookings.rider_id,
      bookings.coach_id = viewer.id AS is_viewer_coach
    FROM lesson_reports
    CROSS JOIN viewer
    JOIN lesson_bookings bookings ON bookings.id = lesson_reports.booking_id`,
});

/** Lists the other members of the groups of `userId`. */
export const listGroupPeerIds = (database, userId) =>
  database.queryColumn(GROUP_PEER_IDS_QUERY, [userId]);

/** Lists the group peers of `userId` who have ever opened a slot, on any tier. */
export const listGroupCoaches = (database, userId, now) =>
  database.query(
    `SELECT id, display_name, ${buildEffectiveTierSql('users', '$2')} AS tier FROM users
     WHERE id = ANY (ARRAY(${GROUP_PEER_IDS_QUERY}))
       AND (SELECT max(starts_at) FROM lesson_slots WHERE coach_id = users.id) IS NOT NULL
     ORDER BY lower(display_name), id`,
    [userId, now],
  );

export const listOpenSlots = (database, coachIds, now) =>
  database.query(
    `SELECT slots.* FROM unnest($1::uuid[]) coaches (id), LATERAL (
       SELECT id, coach_id, starts_at, duration_min, venue, capacity, booked_count FROM lesson_slots
       WHERE coach_id = coaches.id AND starts_at > $2
         AND status = 'scheduled' AND booked_count < capacity
       ORDER BY starts_at LIMIT ${MAX_OPEN_SLOTS_PER_COACH}
     ) slots
     ORDER BY starts_at`,
    [coachIds, now],
  );

/** Returns the slot whoever its coach is, or null. */
export const lockSlot = (transaction, slotId) =>
  transaction.queryOne(
    'SELECT * FROM lesson_slots WHERE id = $1 FOR NO KEY UPDATE',
    [slotId],
  );

/** Returns the ids of the scheduled slots that follow `slotId` in its series. */
export const lockLaterSlots = (transaction, slotId) =>
  transaction.queryColumn(
    `SELECT later.id FROM lesson_slots origin JOIN lesson_slots later USING (coach_id, series_id)
     WHERE origin.id = $1 AND later.starts_at > origin.starts_at AND later.status = 'scheduled'
     ORDER BY later.starts_at FOR NO KEY UPDATE OF later`,
    [slotId],
  );

/** Skips slots that are full or already have the pupil. Returns the new booking ids. */
export const copyBookingToSlots = (transaction, bookingId, slotIds) =>
  transaction.queryColumn(
    `INSERT INTO lesson_bookings (id, slot_id, coach_id, rider_id, guest_id, horse_id)
     SELECT gen_random_uuid(), slots.id, slots.coach_id, rider_id, guest_id, horse_id
     FROM lesson_bookings source, lesson_slots slots
     WHERE source.id = $1 AND slots.id = ANY ($2) AND slots.booked_count < slots.capacity
     ON CONFLICT DO NOTHING RETURNING id`,
    [bookingId, slotIds],
  );

export const listActiveBookingIds = (database, slotIds) =>
  database.queryColumn(
    'SELECT id FROM lesson_bookings WHERE slot_id = ANY ($1) AND NOT is_cancelled',
    [slotIds],
  );

/** Returns the ids of the bookings that were cancelled. */
export const cancelPupilBookings = (transaction, pupilId, slotIds) =>
  transaction.queryColumn(
    `UPDATE lesson_bookings SET is_cancelled = true
     WHERE pupil_id = $1 AND slot_id = ANY ($2) AND NOT is_cancelled RETURNING id`,
    [pupilId, slotIds],
  );

/** Returns the ids of the bookings that were cancelled with the slots. */
export const cancelSlots = async (transaction, slotIds) => {
  await transaction.query(
    "UPDATE lesson_slots SET status = 'cancelled' WHERE id = ANY ($1)",
    [slotIds],
  );
  return transaction.queryColumn(
    `UPDATE lesson_bookings SET is_cancelled = true
     WHERE slot_id = ANY ($1) AND NOT is_cancelled RETURNING id`,
    [slotIds],
  );
};

/** Lists the other party of each upcoming lesson of `userId`, with their earliest start. */
export const listUpcomingCounterparts = (database, userId, now) =>
  database.query(
    `SELECT CASE WHEN rider_id = $1 THEN bookings.coach_id ELSE rider_id END AS user_id,
       min(starts_at) AS starts_at
     FROM lesson_bookings bookings JOIN lesson_slots slots ON slots.id = slot_id
     WHERE $1 IN (bookings.coach_id, rider_id) AND rider_id IS NOT NULL
       AND NOT is_cancelled AND starts_at > $2
     GROUP BY 1`,
    [userId, now],
  );
