import multer from 'multer';
import { ApiError } from '../errors.js';
import { removeOrphanedPhotosJob } from '../jobs/removeOrphanedPhotos.js';
import {
  findOwnPhoto,
  isPhotoVisible,
  markPhotoUploaded,
} from '../queries/photos.js';
import {
  getPhotoPath,
  PHOTO_VARIANT_SIZES,
  writePhotoFiles,
} from '../services/photoFiles.js';
import { parseRecordId } from '../sync/resourceRoutes.js';
import { createNotFoundError } from '../sync/visibleRecords.js';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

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
  registerRoutes(router, { database, config, records }) {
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
          if (
            !(await isPhotoVisible(database, records.scopesSql, user.id, id))
          ) {
            throw createNotFoundError();
          }
          response.sendFile(getPhotoPath(config.mediaDirectory, id, variant), {
            cacheControl: false,
            dotfiles: 'allow',
          });
        },
      );
    }
  },
};
