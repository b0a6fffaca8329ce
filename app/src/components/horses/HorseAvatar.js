import { PhotoAvatar } from '../photos/PhotoAvatar.js';

export const HorseAvatar = ({ horse, size }) => (
  <PhotoAvatar name={horse.name} photoKey={horse.photoKeys[0]} size={size} />
);
