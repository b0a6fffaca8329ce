import { Row } from '../index.js';
import { PhotoTile } from './PhotoTile.js';

export const PhotoGrid = ({ photoKeys }) =>
  photoKeys.length === 0 ? null : (
    <Row isWrapping>
      {photoKeys.map((photoKey, index) => (
        <PhotoTile key={photoKey} photoKey={photoKey} index={index} />
      ))}
    </Row>
  );
