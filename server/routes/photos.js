import multer from 'multer';
import { requireVisiblePhoto } from '../access/photos.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { removeOrphanedPhotosJob } from '../jobs/removeOrphanedPhotos.js';
import { findOwnPhoto, markPhotoUploaded } from '../queries/photos.js';
import {
  getPhotoPath,
  PHOTO_VARIANT_SIZES,
  writePhotoFiles,
} from '../services/photoFiles.js';
import { parseRecordId } from '../sync/resourceRoutes.js';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export const UPLOAD_RATE_LIMIT = {
  name: 'photo-upload',
  limit: 1000,
  windowS: 24 * 60 * 60,
};

const parseMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
}).single('photo');

const readUploadedFile = (request, response) =>
  new Promise((resolve, reject) => {
    parseMultipart(request, response, error => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        reject(
          new ApiError(
            413,
            'photo_too_large',
            `The photo exceeds ${MAX_PHOTO_BYTES} bytes.`,
          ),
        );
      } else if (error || !request.file) {
        reject(
          new ApiError(
            400,
            'invalid_image',
            'Expected one multipart file named "photo".',
          ),
        );
      } else {
        resolve(request.file.buffer);
      }
    });
  });

export const photosFeature = {
  jobs: [removeOrphanedPhotosJob],
  registerRoutes(router, context) {
    const { config, database, rateLimits } = context;

    router.put('/api/photos/:id', async (request, response) => {
      const photo = await findOwnPhoto(
        database,
        request.user.id,
        parseRecordId(request.params),
      );
      if (!photo) {
        throw createNotFoundError();
      }
      const content = await readUploadedFile(request, response);
      if (!photo.isUploaded) {
        await rateLimits.consume(UPLOAD_RATE_LIMIT, request.user.id);
        await writePhotoFiles(config.mediaDirectory, photo.id, content);
        await markPhotoUploaded(database, photo.id);
      }
      response.json({ photoKey: photo.id });
    });

    for (const variant of Object.keys(PHOTO_VARIANT_SIZES)) {
      router.get(
        `/api/photos/:id/${variant}`,
        async ({ user, params }, response) => {
          const id = parseRecordId(params);
          await requireVisiblePhoto({ context, user }, id);
          response.sendFile(getPhotoPath(config.mediaDirectory, id, variant), {
            cacheControl: false,
            dotfiles: 'allow',
          });
        },
      );
    }
  },
};
