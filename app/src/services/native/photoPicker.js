import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { CodedError } from '../../utils/errors.js';

const MAX_SIDE_PX = 2048;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // The library resizes only when both maximums are set.
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  quality: 0.8,
  // Transcodes HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const ERROR_CODES = {
  permission: 'photo_permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'photo_picker_failed',
};

// On iOS the library opens the camera without checking its permission. Android
// delegates to the system camera app, which needs no permission.
const capturePhoto = async () => {
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.BLOCKED) {
      throw new CodedError(ERROR_CODES.permission);
    }
  }
  return launchCamera(PICKER_OPTIONS);
};

// iOS reports JPEG under the unregistered type image/jpg.
const normalizeAsset = ({ uri, type }) => ({
  uri,
  mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
});

export const createPhotoPicker = () => ({
  async pickPhotos({ source, limit }) {
    const response =
      source === 'camera'
        ? await capturePhoto()
        : await launchImageLibrary({
            ...PICKER_OPTIONS,
            selectionLimit: limit,
          });
    if (response.errorCode) {
      throw new CodedError(
        ERROR_CODES[response.errorCode],
        response.errorMessage,
      );
    }
    // Pickers before Android 13 do not enforce selectionLimit.
    return (response.assets ?? []).slice(0, limit).map(normalizeAsset);
  },
});
