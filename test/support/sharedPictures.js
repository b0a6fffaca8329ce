import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SCREENSHOT_DIRECTORY } from '../../dev/paths.js';
import { expect } from './flows.js';
import { clickButton } from './flows/controls.js';

/** Presses "Share as picture" and returns the shared file as a sharp image. */
export const sharePicture = async (phone, screenshotName) => {
  await clickButton(phone.page, 'Share as picture');
  await expect.poll(phone.listShares).toHaveLength(1);
  const [{ mimeType, buffer }] = await phone.listShares();
  expect(mimeType).toBe('image/png');
  if (process.env.SCREENSHOTS === '1') {
    await writeFile(
      path.join(SCREENSHOT_DIRECTORY, `${screenshotName}-1080x1920.png`),
      buffer,
    );
  }
  return sharp(buffer);
};

/** Returns `{x, y}` for each pixel of `image` whose `{red, green, blue}` passes `isMatch`. */
export const listPixelPositions = async (image, isMatch) => {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  const positions = [];
  for (let y = 0; y < info.height; y++) {
    for (let x = 0; x < info.width; x++) {
      const offset = (y * info.width + x) * info.channels;
      if (
        isMatch({
          red: data[offset],
          green: data[offset + 1],
          blue: data[offset + 2],
        })
      ) {
        positions.push({ x, y });
      }
    }
  }
  return positions;
};
