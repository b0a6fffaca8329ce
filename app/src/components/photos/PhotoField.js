import { MAX_PHOTOS_PER_RECORD } from '@hoofspoor/shared/fields.js';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme.js';
import { usePhotoActions } from '../../hooks/data/usePhotos.js';
import { translateError } from '../../i18n/i18n.js';
import {
  AppText,
  FieldFrame,
  IconButton,
  OptionSheet,
  Row,
  showToast,
  Touchable,
  useFormField,
  useSurface,
} from '../index.js';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile.js';

export const PhotoField = ({ label, maxCount = MAX_PHOTOS_PER_RECORD }) => {
  const { t } = useTranslation('sync');
  const surface = useSurface();
  const { value, onChange } = useFormField('photoKeys');
  const { pickPhotos } = usePhotoActions();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const photoKeys = value ?? [];

  const addPhotos = async source => {
    try {
      const pickedKeys = await pickPhotos({
        source,
        limit: maxCount - photoKeys.length,
      });
      onChange([...photoKeys, ...pickedKeys].slice(0, maxCount));
    } catch (error) {
      showToast(translateError(error));
    }
  };

  return (
    <FieldFrame name="photoKeys" label={label ?? t('labels.photos')}>
      <Row isWrapping>
        {photoKeys.map((photoKey, index) => (
          <View key={photoKey}>
            <PhotoTile photoKey={photoKey} index={index} />
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                size="small"
                label={t('photos.remove', { number: index + 1 })}
                onPress={() =>
                  onChange(photoKeys.filter(key => key !== photoKey))
                }
              />
            </View>
          </View>
        ))}
        {photoKeys.length < maxCount ? (
          <Touchable
            onPress={() => setIsChoosingSource(true)}
            style={[styles.addTile, { backgroundColor: surface.fill }]}
          >
            <Camera size={sizes.icon} color={surface.text.accent} />
            <AppText variant="caption" tone="accent" isCentered>
              {t('photos.add')}
            </AppText>
          </Touchable>
        ) : null}
      </Row>
      <OptionSheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title={t('photos.add')}
        options={[
          {
            label: t('photos.camera'),
            icon: Camera,
            onPress: () => addPhotos('camera'),
          },
          {
            label: t('photos.library'),
            icon: Images,
            onPress: () => addPhotos('library'),
          },
        ]}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  addTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  removeButton: { position: 'absolute', top: 2, right: 2 },
});
