import { PixelRatio, Platform } from 'react-native';

const PICTURE_PIXELS = { width: 1080, height: 1920 };

/** A picture is laid out at one device pixel per image pixel, so the capture is not resampled. */
export const toPoints = pixels => pixels / PixelRatio.get();

export const getPictureSize = () => ({
  width: toPoints(PICTURE_PIXELS.width),
  height: toPoints(PICTURE_PIXELS.height),
});

/** view-shot reads `width` and `height` as points on iOS and as pixels on Android. */
export const getCaptureSize = () =>
  Platform.OS === 'ios' ? getPictureSize() : PICTURE_PIXELS;
