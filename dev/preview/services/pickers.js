import { CodedError } from '../../../app/src/utils/errors.js';
import { getPermission } from '../phone/deviceStore.js';

const CAMERA_ERROR_CODES = {
  denied: 'photo_permission_denied',
  unavailable: 'camera_unavailable',
};

const openFileChooser = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const resolveSelection = () => {
      resolve([...input.files]);
      input.remove();
    };
    Object.assign(input, { type: 'file', hidden: true, ...attributes });
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });

export const photoPicker = {
  pickPhotos: async ({ source, limit = 1 }) => {
    const code =
      source === 'camera' && CAMERA_ERROR_CODES[getPermission('camera')];
    if (code) {
      throw new CodedError(code, `pickPhotos failed: ${code}`);
    }
    const selectedFiles = await openFileChooser({
      accept: 'image/*',
      multiple: source === 'library' && limit > 1,
    });
    return selectedFiles
      .slice(0, limit)
      .map(file => ({ uri: URL.createObjectURL(file), mimeType: file.type }));
  },
};

export const documentPicker = {
  pickDocument: async () => {
    const [file] = await openFileChooser();
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        }
      : null;
  },
};
