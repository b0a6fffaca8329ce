const CONTACT_IDS = `
  SELECT other.user_id FROM group_members own JOIN group_members other USING (group_id)
  WHERE own.user_id = $1
  UNION
  SELECT user_id FROM horse_team
  WHERE horse_id = ANY (ARRAY(SELECT horse_id FROM horse_team WHERE user_id = $1))`;

/** Lists the people who are in a group or on a horse's team with `userId`. */
export const listContacts = (database, userId) =>
  database.query(
    `SELECT id, display_name FROM users
     WHERE id = ANY (ARRAY(${CONTACT_IDS})) AND id <> $1
     ORDER BY lower(display_name), id`,
    [userId],
  );
