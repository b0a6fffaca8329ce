// Regenerates the icons, splash images, native colours and sounds under app/.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderAndroidAssets, renderIosAssets } from './icons.js';
import { renderSounds } from './sounds.js';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

/** `contentByPath` maps a path under `outputDirectory` to content or a promise of it. */
const writeAssets = async (outputDirectory, contentByPath) => {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const outputPath = path.join(APP_DIRECTORY, outputDirectory, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await content);
    console.log(path.relative(process.cwd(), outputPath));
  }
};

await writeAssets('android/app/src/main/res', renderAndroidAssets());
await writeAssets('ios/Hoofspoor/Images.xcassets', renderIosAssets());
await writeAssets('src/assets/sounds', renderSounds());
