// Usage: npm run analyse -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { describeGpx } from './analysis/describeGpx.js';
import { describeTrack } from './analysis/describeTrack.js';
import { readReplay } from './analysis/readReplay.js';

const analyzeFile = filePath => {
  if (!filePath) {
    throw new Error('Usage: npm run analyse -- FILE');
  }
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const text = readFileSync(
    resolve(process.env.INIT_CWD ?? '.', filePath),
    'utf8',
  );
  return /\.jsonl$/i.test(filePath)
    ? describeTrack(readReplay(text))
    : describeGpx(text);
};

try {
  console.log(JSON.stringify(await analyzeFile(process.argv[2])));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
