import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { PREVIEW_BUILD_DIRECTORY, ROOT_DIRECTORY } from '../../paths.js';
import { createViteConfig } from './config.js';

const SOURCE_FILES = ['app/App.js', 'package-lock.json'];
const SOURCE_DIRECTORIES = [
  'app/src',
  'shared',
  'dev/preview',
  'dev/simulation',
  'dev/standIns',
];
const FINGERPRINT_PATH = path.join(PREVIEW_BUILD_DIRECTORY, 'fingerprint');

const listFiles = directory =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
    name => path.join(directory, name),
  );

const computeFingerprint = () => {
  const hash = createHash('sha1');
  for (const name of [
    ...SOURCE_FILES,
    ...SOURCE_DIRECTORIES.flatMap(listFiles),
  ]) {
    const stats = statSync(path.join(ROOT_DIRECTORY, name), {
      throwIfNoEntry: false,
    });
    hash.update(`${name}:${stats?.mtimeMs}\n`);
  }
  return hash.digest('hex');
};

/** Builds the preview, unless no source changed since the previous build. */
export const buildPreview = async () => {
  const fingerprint = computeFingerprint();
  const isCurrent =
    existsSync(FINGERPRINT_PATH) &&
    readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint;
  if (!isCurrent) {
    await build(createViteConfig(PREVIEW_BUILD_DIRECTORY));
    writeFileSync(FINGERPRINT_PATH, fingerprint);
  }
};
