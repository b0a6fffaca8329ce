// Usage: npm run analyse -- FILE
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { countTrackPoints } from '@hoofspoor/shared/track/buildTrack.js';
import { decodeTrack, encodeTrack } from '@hoofspoor/shared/track/codec.js';
import { summarizeTrack } from '@hoofspoor/shared/track/summary.js';
import { readReplay } from './analysis/readReplay.js';

const analyseFile = filePath => {
  if (!filePath) {
    throw new Error('Usage: npm run analyse -- FILE');
  }
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const text = readFileSync(
    resolve(process.env.INIT_CWD ?? '.', filePath),
    'utf8',
  );
  // The app computes a ride's figures from the stored, quantized track.
  const track = decodeTrack(encodeTrack(readReplay(text)));
  return { points: countTrackPoints(track), ...summarizeTrack(track) };
};

try {
  console.log(JSON.stringify(analyseFile(process.argv[2])));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
