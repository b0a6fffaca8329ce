import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { usePhotoActions, usePhotoStatus } from '../../hooks/data/usePhotos.js';
import { Badge, Banner, Sheet, Surface, Touchable } from '../index.js';
import { PhotoImage } from './PhotoImage.js';

export const PHOTO_TILE_SIZE = 96;

/** A photo that opens larger when tapped, and shows a failed upload. */
export const PhotoTile = ({
  photoKey,
  index,
  isFullSize,
  style = styles.tile,
}) => {
  const { t } = useTranslation('sync');
  const [isOpen, setIsOpen] = useState(false);
  const { retryUploads } = usePhotoActions();
  const isPending = usePhotoStatus(photoKey) === 'pending';
  const label = t('photos.label', { number: index + 1 });

  return (
    <>
      <Touchable
        aria-label={isPending ? `${label}, ${t('photos.pending')}` : label}
        onPress={() => setIsOpen(true)}
      >
        <PhotoImage photoKey={photoKey} isFullSize={isFullSize} style={style} />
        {isPending ? (
          <Surface name="card">
            <View style={styles.badge}>
              <Badge label={t('photos.pending')} tone="warning" />
            </View>
          </Surface>
        ) : null}
      </Touchable>
      {isOpen ? (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {isPending ? (
            <Banner
              tone="warning"
              icon={CloudAlert}
              message={t('photos.pendingMessage', { count: 1 })}
              actionLabel={t('actions.retry')}
              onAction={retryUploads}
            />
          ) : null}
          <PhotoImage
            photoKey={photoKey}
            isFullSize
            resizeMode="contain"
            style={styles.enlarged}
          />
        </Sheet>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radii.card,
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  enlarged: {
    aspectRatio: 4 / 5,
    borderRadius: radii.card,
    backgroundColor: colors.darkDeep,
  },
});
