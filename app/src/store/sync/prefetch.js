import { Mutex } from 'async-mutex';

/** A store module that runs `prefetch(store)` after each sync, one run at a time. */
export const definePrefetchModule = ({ name, prefetch }) => ({
  name,
  createModule({ store }) {
    const mutex = new Mutex();
    store.subscribe(event => {
      if (event.kind === 'synced') {
        // A failed download is retried after the next sync, or on first use.
        mutex.runExclusive(() => prefetch(store)).catch(() => {});
      }
    });
  },
});

export const thumbnailPrefetchModule = definePrefetchModule({
  name: 'thumbnailPrefetch',
  prefetch: store => store.photos.downloadMissingThumbnails(),
});
