import sharp from 'sharp';

export { uploadPhoto } from '../../dev/server/uploadPhoto.js';

/** A JPEG whose EXIF data holds a GPS position. */
export const createGeotaggedJpeg = ({ width = 1200, height = 800 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: '#8a5a35' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '25/1 59/1 24/1' } })
    .jpeg()
    .toBuffer();
