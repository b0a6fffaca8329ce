import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from '../../contexts/ServicesContext.js';
import { PillButton, Screen } from '../index.js';
import { getCaptureSize, getPictureSize } from './pictureSize.js';

/**
 * A Screen whose main action shares `picture` as a PNG. view-shot captures only
 * mounted views, so the full-size picture is rendered behind the screen.
 */
export const SharePictureScreen = ({
  picture,
  filename,
  footer,
  ...screenProps
}) => {
  const { t } = useTranslation('challenges');
  const { share } = useServices();
  const pictureRef = useRef(null);

  const sharePicture = async () => {
    const uri = await captureRef(pictureRef, {
      ...getCaptureSize(),
      format: 'png',
      result: 'data-uri',
    });
    await share.shareFile({
      uri,
      filename,
      mimeType: 'image/png',
      title: t('picture.share'),
    });
  };

  return (
    <View style={styles.container}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backLayer]}>
        <View ref={pictureRef} collapsable={false} style={getPictureSize()}>
          {picture}
        </View>
      </View>
      <Screen
        {...screenProps}
        footer={
          <>
            <PillButton
              icon={Share}
              label={t('picture.share')}
              onPress={sharePicture}
            />
            {footer}
          </>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  backLayer: { overflow: 'hidden', pointerEvents: 'none' },
});
