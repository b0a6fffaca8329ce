import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme.js';
import { usePhotoUri } from '../../hooks/data/usePhotos.js';
import { useSurface } from '../index.js';

/** With `isFullSize`, shows the thumbnail until the full photo is on the phone. */
export const PhotoImage = ({
  photoKey,
  isFullSize = false,
  resizeMode = 'cover',
  style,
}) => {
  const surface = useSurface();
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  const fullPhoto = usePhotoUri(isFullSize ? photoKey : null, 'full');
  const uri = fullPhoto.uri ?? thumbnail.uri;

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: surface.control }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!uri && thumbnail.isUnavailable ? (
        <ImageOff size={sizes.icon} color={surface.text.secondary} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
