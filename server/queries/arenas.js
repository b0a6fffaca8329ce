import { buildIsManagerSql } from './stables.js';
import { defineTable } from './syncedTable.js';

export const arenaTable = defineTable({ name: 'arenas' });

export const arenaBookingTable = defineTable({
  name: 'arena_bookings',
  // `details` does not match for another member's booking, who then sees only that the time is taken.
  select: `
    SELECT arena_bookings.id, arena_bookings.revision, arena_bookings.stable_id,
      arena_bookings.arena_id, arena_bookings.kind, arena_bookings.starts_at,
      arena_bookings.ends_at, arenas.name AS arena_name, details.user_id, details.horse_id,
      details.note, users.display_name AS user_name, horses.name AS horse_name
    FROM arena_bookings
    CROSS JOIN viewer
    JOIN arenas ON arenas.id = arena_bookings.arena_id
    LEFT JOIN arena_bookings details ON details.id = arena_bookings.id AND (
      details.kind = 'block' OR details.user_id = viewer.id
      OR ${buildIsManagerSql('details.stable_id')})
    LEFT JOIN users ON users.id = details.user_id
    LEFT JOIN horses ON horses.id = details.horse_id`,
});

export const listUpcomingBookings = (database, arenaId, now) =>
  database.query(
    `SELECT arena_bookings.*, arenas.name AS arena_name
     FROM arena_bookings JOIN arenas ON arenas.id = arena_id
     WHERE arena_id = $1 AND kind = 'booking' AND ends_at > $2`,
    [arenaId, now],
  );
