import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');
export const PREVIEW_BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
export const DEV_DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'dev');
