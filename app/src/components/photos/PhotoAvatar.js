import { usePhotoUri } from '../../hooks/data/usePhotos.js';
import { Avatar } from '../index.js';

export const PhotoAvatar = ({ photoKey, ...avatarProps }) => (
  <Avatar uri={usePhotoUri(photoKey).uri} {...avatarProps} />
);
