import { defineTable } from './syncedTable.js';

// A recipient learns nothing about the other recipients.
const VISIBLE_RECIPIENTS = `
  FROM unnest(notes.shared_user_ids) WITH ORDINALITY shared (id, position)
  JOIN users recipient USING (id)
  WHERE viewer.id IN (notes.owner_id, recipient.id)
  ORDER BY shared.position`;

export const noteTable = defineTable({
  name: 'notes',
  select: `
    SELECT notes.id, notes.revision, notes.created_at, notes.owner_id, notes.horse_id,
      notes.body, owner.display_name AS owner_name, horses.name AS horse_name,
      ARRAY(SELECT recipient.id ${VISIBLE_RECIPIENTS}) AS shared_user_ids,
      ARRAY(
        SELECT json_build_object('id', recipient.id, 'displayName', recipient.display_name)
        ${VISIBLE_RECIPIENTS}
      ) AS shared_users,
      ARRAY(
        SELECT shared.id FROM unnest(notes.shared_group_ids) WITH ORDINALITY shared (id, position)
        JOIN group_members ON group_members.group_id = shared.id
        WHERE group_members.user_id = viewer.id
        ORDER BY shared.position
      ) AS shared_group_ids
    FROM notes
    CROSS JOIN viewer
    JOIN users owner ON owner.id = notes.owner_id
    LEFT JOIN horses ON horses.id = notes.horse_id`,
});

export const removeNoteRecipient = (transaction, noteId, userId) =>
  transaction.query(
    'UPDATE notes SET shared_user_ids = array_remove(shared_user_ids, $2) WHERE id = $1',
    [noteId, userId],
  );
