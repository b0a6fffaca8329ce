// A draft is 'unsaved' or 'uploading' (queued as a ride). It is
// deleted only when the server accepts that ride.
import {
  DRAFT_LIMIT_ERROR_CODE,
  INITIAL_TRACK_VERSION,
  MAX_DRAFT_COUNT,
  rideType,
} from '@hoofspoor/shared/rides.js';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { computeRideFigures } from '@hoofspoor/shared/track/rideFigures.js';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { CodedError } from '../../utils/errors.js';
import {
  DELETE_ORPHANED_TRACKS_STATEMENT,
  buildStoreTrackStatement,
} from './rideTracks.js';

const buildDeleteStatement = id => [
  'DELETE FROM ride_drafts WHERE id = ?',
  [id],
];

const buildUnsavedStatement = draft => [
  "INSERT OR REPLACE INTO ride_drafts (id, status, started_at, data) VALUES (?, 'unsaved', ?, ?)",
  [draft.id, draft.startedAt, JSON.stringify(draft)],
];

const isDraftUpload = write =>
  write.effect === 'create' && Boolean(write.body.track);

const rideWriteHandler = {
  buildAcceptedStatements: ({ write }) =>
    isDraftUpload(write) ? [buildDeleteStatement(write.id)] : [],

  buildRefusedStatements: ({ write, record, refusal }) => {
    if (!isDraftUpload(write)) {
      return null;
    }
    // `record` includes later queued edits, and is null after a queued delete.
    return record
      ? [buildUnsavedStatement({ ...record, refusalCode: refusal.code })]
      : [buildDeleteStatement(write.id)];
  },
};

const createRideDrafts = ({ store }) => {
  const { database } = store;
  const mutex = new Mutex();

  /** Returns the unsaved drafts, newest first. Changes notify the topic `rideType.name`. */
  const listDrafts = async () => {
    const rows = await database.query(
      "SELECT data FROM ride_drafts WHERE status = 'unsaved' ORDER BY started_at DESC",
      [],
    );
    return rows.map(row => JSON.parse(row.data));
  };

  const countDrafts = async () => (await listDrafts()).length;

  const findDraft = async id =>
    (await listDrafts()).find(draft => draft.id === id) ?? null;

  /** `statements` commit atomically with the draft. Throws at MAX_DRAFT_COUNT. */
  const createDraft = ({ track, source, trailId = null, statements = [] }) =>
    mutex.runExclusive(async () => {
      if ((await countDrafts()) >= MAX_DRAFT_COUNT) {
        throw new CodedError(DRAFT_LIMIT_ERROR_CODE);
      }
      const encodedTrack = encodeTrack(track);
      // Encoding rounds the points, and the server computes from the rounded ones.
      const figures = computeRideFigures(decodeTrack(encodedTrack));
      const draft = {
        id: createUuid(),
        source,
        trailId,
        trim: null,
        trackVersion: INITIAL_TRACK_VERSION,
        ...figures,
      };
      await database.executeBatch([
        buildUnsavedStatement(draft),
        buildStoreTrackStatement(draft, encodedTrack),
        ...statements,
      ]);
      store.notifyChange(rideType.name);
      return draft;
    });

  /** Queues the draft as a ride with the same id. A repeated call does nothing. */
  const saveDraft = (id, details) =>
    mutex.runExclusive(async () => {
      const draft = await findDraft(id);
      if (!draft) {
        return store.getRecord(rideType, id);
      }
      const [trackRow] = await database.query(
        'SELECT data FROM ride_tracks WHERE ride_id = ?',
        [id],
      );
      return store.createRecord(
        rideType,
        {
          source: draft.source,
          trailId: draft.trailId,
          trim: draft.trim,
          ...details,
        },
        {
          id,
          requestFields: { track: trackRow.data },
          localFields: { ...draft, ...details, userId: store.userId },
          statements: [
            ["UPDATE ride_drafts SET status = 'uploading' WHERE id = ?", [id]],
          ],
        },
      );
    });

  const discardDraft = id =>
    mutex.runExclusive(async () => {
      await database.executeBatch([
        buildDeleteStatement(id),
        DELETE_ORPHANED_TRACKS_STATEMENT,
      ]);
      store.notifyChange(rideType.name);
    });

  return {
    listDrafts,
    findDraft,
    createDraft,
    saveDraft,
    discardDraft,
    countUnsyncedItems: countDrafts,
  };
};

export const rideDraftsModule = {
  name: 'rideDrafts',
  migrations: [
    {
      name: 'ride-drafts-1',
      statements: [
        `CREATE TABLE ride_drafts (
          id TEXT PRIMARY KEY, status TEXT NOT NULL, started_at TEXT NOT NULL, data TEXT NOT NULL)`,
      ],
    },
  ],
  writeHandlers: { [rideType.name]: rideWriteHandler },
  createModule: createRideDrafts,
};
