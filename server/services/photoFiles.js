import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const PHOTO_VARIANT_SIZES = { full: 2048, thumbnail: 480 };

const MAX_INPUT_PIXELS = 64_000_000;
const PHOTO_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

// sharp also reads SVG and TIFF, which no photo picker produces.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif'];

/** Photos are spread over 256 directories by the first two characters of their id. */
export const getPhotoPath = (mediaDirectory, id, variant) =>
  path.resolve(
    mediaDirectory,
    'photos',
    id.slice(0, 2),
    `${id}-${variant}.jpg`,
  );

/** Re-encoding drops all metadata, including the GPS position. */
const encodeVariant = async (input, size) => {
  try {
    const image = sharp(input, {
      limitInputPixels: MAX_INPUT_PIXELS,
      failOn: 'truncated',
    });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) {
      throw new Error(`format "${format}" is not accepted`);
    }
    return await image
      .autoOrient()
      .resize(size, size, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw new ApiError(
      400,
      'invalid_image',
      `The photo cannot be decoded: ${error.message}`,
    );
  }
};

export const writePhotoFiles = async (mediaDirectory, id, input) => {
  for (const [variant, size] of Object.entries(PHOTO_VARIANT_SIZES)) {
    const content = await encodeVariant(input, size);
    const filePath = getPhotoPath(mediaDirectory, id, variant);
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  }
};

export const removePhotoFiles = async (mediaDirectory, ids) => {
  for (const id of ids) {
    for (const variant of Object.keys(PHOTO_VARIANT_SIZES)) {
      await rm(getPhotoPath(mediaDirectory, id, variant), { force: true });
    }
  }
};

/** Yields the ids of the stored photos, one directory at a time. */
export async function* listStoredPhotoIds(mediaDirectory) {
  const root = path.resolve(mediaDirectory, 'photos');
  await mkdir(root, { recursive: true });
  for (const entry of await readdir(root, { withFileTypes: true })) {
    if (entry.isDirectory()) {
      const names = await readdir(path.join(root, entry.name));
      yield [
        ...new Set(
          names.flatMap(name => PHOTO_ID_PATTERN.exec(name)?.[0] ?? []),
        ),
      ];
    }
  }
}
