import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT_DIRECTORY, SCREENSHOT_DIRECTORY } from './paths.js';

const playwrightCli = createRequire(import.meta.url).resolve(
  '@playwright/test/cli',
);

const { status } = spawnSync(
  process.execPath,
  [playwrightCli, 'test', ...process.argv.slice(2)],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, SCREENSHOTS: '1' },
    stdio: 'inherit',
  },
);

console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
process.exitCode = status ?? 1;
