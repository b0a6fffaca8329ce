import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { version } = require('react-native-worklets/package.json');

const WORKLET_LIBRARY =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const WORKLET_DIRECTIVE = /['"]worklet['"];/;
const WORKLET_IMPORT = /react-native-(reanimated|worklets|gesture-handler)/;

const hasWorklets = (code, id) =>
  id.includes('/node_modules/')
    ? WORKLET_LIBRARY.test(id) && WORKLET_DIRECTIVE.test(code)
    : WORKLET_IMPORT.test(code) || WORKLET_DIRECTIVE.test(code);

const compileWorklets = (code, filename) =>
  require('@babel/core').transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    plugins: [
      ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  }).code;

/** Runs Babel only on files that contain worklets, cached by content hash. */
export const createWorkletsPlugin = cacheDirectory => ({
  name: 'hoofspoor:worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.js$/, code: [WORKLET_DIRECTIVE, WORKLET_IMPORT] },
    handler: async (code, id) => {
      if (!hasWorklets(code, id)) {
        return null;
      }
      const hash = createHash('sha1').update(version + code);
      const cachePath = path.join(cacheDirectory, hash.digest('hex'));
      if (!existsSync(cachePath)) {
        const temporaryPath = `${cachePath}.${randomUUID()}`;
        await mkdir(cacheDirectory, { recursive: true });
        await writeFile(temporaryPath, compileWorklets(code, id));
        await rename(temporaryPath, cachePath);
      }
      return { code: await readFile(cachePath, 'utf8'), map: null };
    },
  },
});
