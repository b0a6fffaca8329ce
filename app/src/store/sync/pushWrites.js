import { WRITE_HEADERS } from '@hoofspoor/shared/recordType.js';
import { createOfflineError } from '../../services/apiClient.js';

// Allows a long track to upload at 5 KB/s, the rate of a weak EDGE signal.
const UPLOAD_MS_PER_BYTE = 0.2;

const sendWrite = async (api, deviceId, write) => {
  const response = await api.sendRequest({
    method: write.method,
    path: write.path,
    body: write.method === 'DELETE' ? undefined : write.body,
    extraTimeoutMs: Math.round(write.bodyLength * UPLOAD_MS_PER_BYTE),
    headers: {
      [WRITE_HEADERS.deviceId]: deviceId,
      [WRITE_HEADERS.sequence]: write.sequence,
      // An age, unlike a timestamp, is unaffected by a phone clock that is set wrong.
      [WRITE_HEADERS.ageMs]: Date.now() - Date.parse(write.queuedAt),
      [WRITE_HEADERS.baseRevision]: write.baseRevision,
    },
  });
  if (response?.record === undefined) {
    throw createOfflineError(`response to ${write.path} has no "record" field`);
  }
  return response;
};

/** Replays the outbox in order. Throws at the first write that must be retried. */
export const pushWrites = async ({ api, outbox, deviceId, emitEvent }) => {
  let writeCount = 0;
  for (
    let write = await outbox.getNextWrite();
    write;
    write = await outbox.getNextWrite()
  ) {
    try {
      const { record, conflict } = await sendWrite(api, deviceId, write);
      await outbox.acceptWrite(write, record);
      if (conflict) {
        emitEvent({ kind: 'conflict', write, conflict });
      }
    } catch (error) {
      if (!error.isRefusal) {
        throw error;
      }
      const isAlreadyDeleted =
        write.effect === 'delete' && error.status === 404;
      if (isAlreadyDeleted) {
        await outbox.acceptWrite(write, null);
      } else {
        await outbox.refuseWrite(write, error);
        emitEvent({ kind: 'refusal', write, error });
      }
    }
    writeCount += 1;
  }
  return writeCount;
};
