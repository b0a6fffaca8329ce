import { EventEmitter, once } from 'node:events';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from './config.js';

/**
 * Rebuilds the preview whenever a source changes. Resolves after the first
 * successful build, with an emitter that fires 'built' after each later one.
 */
export const watchPreview = async outputDirectory => {
  const buildEvents = new EventEmitter();
  const watcher = await build(
    mergeConfig(createViteConfig(outputDirectory), { build: { watch: {} } }),
  );
  watcher.on('event', ({ code }) => {
    if (code === 'BUNDLE_END') {
      buildEvents.emit('built');
    }
  });
  await once(buildEvents, 'built');
  return buildEvents;
};
