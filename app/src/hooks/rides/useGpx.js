import { DAY_MS } from '@hoofspoor/shared/dates.js';
import { findDuplicateRide } from '@hoofspoor/shared/gpx/duplicateRide.js';
import { GpxError } from '@hoofspoor/shared/gpx/gpxError.js';
import { MAX_RIDE_DAYS, importGpx } from '@hoofspoor/shared/gpx/importGpx.js';
import { assertGpxSize } from '@hoofspoor/shared/gpx/parseGpx.js';
import { buildGpxFilename, writeGpx } from '@hoofspoor/shared/gpx/writeGpx.js';
import { rideType } from '@hoofspoor/shared/rides.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import { MAX_TRAIL_NAME_LENGTH } from '@hoofspoor/shared/trails.js';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccountStore } from '../account/useAccount.js';

const GPX_MIME_TYPE = 'application/gpx+xml';

/** Returns a function that opens the share sheet with `{name, route}` as GPX. */
export const useGpxExport = () => {
  const { files, share } = useServices();
  return async ({ name, route }) => {
    const filename = buildGpxFilename(name);
    const uri = await files.writeCacheFile(filename, writeGpx({ name, route }));
    await share.shareFile({
      uri,
      filename,
      mimeType: GPX_MIME_TYPE,
      title: name,
    });
  };
};

/** Returns `{ride, isDraft}` for the user's ride at the time of `summary`, or null. */
const findDuplicate = async (store, summary) => {
  const draft = findDuplicateRide(summary, await store.rideDrafts.listDrafts());
  const nearbyRides = await store.listRecords(rideType, {
    index: 'byRider',
    prefix: [store.userId],
    from: new Date(
      Date.parse(summary.startedAt) - MAX_RIDE_DAYS * DAY_MS,
    ).toISOString(),
    before: summary.endedAt,
  });
  const ride = draft ?? findDuplicateRide(summary, nearbyRides);
  return ride && { ride, isDraft: ride === draft };
};

/**
 * `selection` is null until a file is picked. It then has `filename` and either
 * `error`, or the result of importGpx with `summary` and `duplicate`.
 */
export const useGpxPicker = () => {
  const store = useAccountStore();
  const { documentPicker, files } = useServices();
  const [selection, setSelection] = useState(null);

  const readFile = async ({ uri, sizeBytes }, filename) => {
    assertGpxSize(sizeBytes);
    const text = await files.readText(uri).catch(error => {
      // The phone rejects bytes that are not UTF-8, as in a FIT or ZIP file.
      throw new GpxError('gpx_wrong_format', error.message);
    });
    const imported = await importGpx(text);
    const summary = imported.track && summarizeTrack(imported.track);
    const name = imported.name ?? filename.replace(/\.gpx$/i, '');
    return {
      ...imported,
      name: name.slice(0, MAX_TRAIL_NAME_LENGTH),
      summary,
      duplicate: summary && (await findDuplicate(store, summary)),
    };
  };

  const pickFile = async () => {
    const file = await documentPicker.pickDocument();
    if (!file) {
      return;
    }
    // Android's file providers may omit the name.
    const filename = file.name ?? 'GPX';
    try {
      setSelection({ filename, ...(await readFile(file, filename)) });
    } catch (error) {
      if (!(error instanceof GpxError)) {
        throw error;
      }
      setSelection({ filename, error });
    }
  };

  return { selection, pickFile };
};
