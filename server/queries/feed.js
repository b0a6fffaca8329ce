import { FEED_PAGE_SIZE } from '@hoofspoor/shared/feed.js';
import { group, index } from 'd3-array';
import { medalTable } from './medals.js';
import { noteTable } from './notes.js';
import { loadSharedRides } from './sharedRides.js';
import { defineTable } from './syncedTable.js';

/** A post carries its subject in the field named by its `kind`. */
const SUBJECT_LOADERS = {
  ride: loadSharedRides,
  medal: medalTable.loadRecords,
  note: noteTable.loadRecords,
};

export const feedPostTable = defineTable({ name: 'feed_posts' });

export const deleteMatchingPost = (transaction, { groupId, rideId, medalId }) =>
  transaction.query(
    'DELETE FROM feed_posts WHERE group_id = $1 AND (ride_id = $2 OR medal_id = $3)',
    [groupId, rideId, medalId],
  );

const listPostRows = (database, { groupId, cursor, limit }) =>
  database.query(
    `SELECT posts.id, sequence, author_id, author.display_name AS author_name,
       message, posts.created_at, coalesce(ride_id, medal_id, note_id) AS subject_id,
       CASE WHEN ride_id IS NOT NULL THEN 'ride'
         WHEN medal_id IS NOT NULL THEN 'medal' ELSE 'note' END AS kind
     FROM (
       SELECT * FROM feed_posts WHERE group_id = $1 AND sequence < $2
       ORDER BY sequence DESC LIMIT $3
     ) posts
     JOIN users author ON author.id = posts.author_id
     ORDER BY sequence DESC`,
    [groupId, cursor, limit],
  );

const attachSubjects = async (database, posts, viewer) => {
  const subjectsByKind = {};
  for (const [kind, postsOfKind] of group(posts, post => post.kind)) {
    const ids = postsOfKind.map(post => post.subjectId);
    const subjects = await SUBJECT_LOADERS[kind](database, ids, viewer);
    subjectsByKind[kind] = index(subjects, subject => subject.id);
  }
  return posts.map(({ subjectId, ...post }) => ({
    ...post,
    [post.kind]: subjectsByKind[post.kind].get(subjectId),
  }));
};

/** Returns `{posts, nextCursor}`, newest first. Does not check access. */
export const loadFeedPage = async (database, { groupId, cursor, viewer }) => {
  const rows = await listPostRows(database, {
    groupId,
    cursor,
    limit: FEED_PAGE_SIZE + 1,
  });
  const pageRows = rows.slice(0, FEED_PAGE_SIZE);

  return {
    posts: await attachSubjects(database, pageRows, viewer),
    nextCursor: rows.length > FEED_PAGE_SIZE ? pageRows.at(-1).sequence : null,
  };
};

export const deleteGroupPost = (transaction, groupId, postId) =>
  transaction.query('DELETE FROM feed_posts WHERE group_id = $1 AND id = $2', [
    groupId,
    postId,
  ]);
