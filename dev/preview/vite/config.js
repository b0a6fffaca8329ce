import path from 'node:path';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../../paths.js';
import { createWorkletsPlugin } from './workletsPlugin.js';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
const WORKLET_CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'cache/worklets');

export const createViteConfig = outputDirectory => ({
  configFile: false,
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'false' },
  plugins: [createWorkletsPlugin(WORKLET_CACHE_DIRECTORY)],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // Libraries ship their browser implementations as `.web.js` files.
    extensions: ['.web.mjs', '.web.js', '.mjs', '.js', '.json'],
  },
  legacy: { inconsistentCjsInterop: true },
  build: {
    outDir: outputDirectory,
    emptyOutDir: true,
    target: 'esnext',
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name =>
        path.join(PREVIEW_DIRECTORY, name),
      ),
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
});
