import { EventEmitter, once } from 'node:events';
import { rm } from 'node:fs/promises';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from './config.js';

/**
 * Rebuilds the preview whenever a source changes. Resolves after the first
 * successful build, with an emitter that fires 'built' after each later one.
 */
export const watchPreview = async outputDirectory => {
  const buildEvents = new EventEmitter();
  // Emptied only once, so that a page loading during a rebuild finds its files.
  await rm(outputDirectory, { recursive: true, force: true });
  const watcher = await build(
    mergeConfig(createViteConfig(outputDirectory), {
      build: { watch: {}, emptyOutDir: false },
    }),
  );
  watcher.on('event', ({ code }) => {
    if (code === 'BUNDLE_END') {
      buildEvents.emit('built');
    }
  });
  await once(buildEvents, 'built');
  return buildEvents;
};
