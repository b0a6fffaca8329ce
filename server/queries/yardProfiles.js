// A yard profile is a horses row that a yard created on a client's behalf.

const DETAIL_COLUMNS = [
  'breed',
  'colour',
  'birth_date',
  'height_hands',
  'sire',
  'dam',
  'passport_number',
  'microchip_number',
];

const FILL_BLANK_DETAILS = DETAIL_COLUMNS.map(
  column => `${column} = coalesce(horses.${column}, profile.${column})`,
).join(', ');

/** Moves the profile's health records to `horseId`, and fills that horse's blank details. */
export const mergeYardProfile = (transaction, profileId, horseId) =>
  transaction.query(
    `WITH moved AS (UPDATE health_records SET horse_id = $2 WHERE horse_id = $1)
     UPDATE horses SET ${FILL_BLANK_DETAILS}
     FROM horses profile WHERE profile.id = $1 AND horses.id = $2`,
    [profileId, horseId],
  );

export const hasNotesOrPhotos = async (database, horseId) =>
  (await database.queryOne(
    "SELECT 1 FROM horses WHERE id = $1 AND (notes IS NOT NULL OR photo_keys <> '{}')",
    [horseId],
  )) !== null;
