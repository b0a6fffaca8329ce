import path from 'node:path';
import { transformWithOxc } from 'vite';
import {
  OUTPUT_DIRECTORY,
  PREVIEW_BUILD_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../paths.js';
import { createWorkletsPlugin } from './workletsPlugin.js';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'cache');

// Libraries ship their browser implementations as `.web.js` files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Unlike the bundler, Vite's dev server has no `moduleTypes` option. */
const jsxInJsPlugin = {
  name: 'hoofspoor:jsx-in-js',
  apply: 'serve',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: [/node_modules/, /\.output/] } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** `mode` is 'development' for the dev server and 'production' for a build. */
export const createViteConfig = mode => {
  const workletsPlugin = createWorkletsPlugin(
    path.join(CACHE_DIRECTORY, 'worklets'),
  );
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    appType: 'mpa',
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [workletsPlugin, jsxInJsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    legacy: { inconsistentCjsInterop: true },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: PREVIEW_BUILD_DIRECTORY,
      emptyOutDir: true,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(name =>
          path.join(PREVIEW_DIRECTORY, name),
        ),
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
};
