import sharp from 'sharp';

/** A JPEG whose EXIF data holds a GPS position. */
export const createGeotaggedJpeg = ({ width = 1200, height = 800 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: '#8a5a35' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '25/1 59/1 24/1' } })
    .jpeg()
    .toBuffer();

export const uploadPhoto = (user, photoKey, content) => {
  const body = new FormData();
  body.append(
    'photo',
    new Blob([content], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return user.api.put(`/api/photos/${photoKey}`, body);
};
