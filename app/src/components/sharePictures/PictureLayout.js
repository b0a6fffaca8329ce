import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme.js';
import { HoofprintMark, Surface } from '../index.js';
import { getPictureSize, toPoints } from './pictureSize.js';
import { PictureText } from './PictureText.js';

export const ARTWORK_PIXELS = 920;

/** `children` is square artwork; `figures` are `{label, value}`. */
export const PictureLayout = ({ title, subtitle, figures, children }) => {
  const { t } = useTranslation('challenges');
  return (
    <Surface name="dark">
      <View style={styles.picture}>
        <View style={styles.brand}>
          <HoofprintMark size={toPoints(72)} color={colors.white} />
          <PictureText variant="section">{t('picture.brand')}</PictureText>
        </View>
        {children}
        <View style={styles.titles}>
          <PictureText variant="title" numberOfLines={2} adjustsFontSizeToFit>
            {title}
          </PictureText>
          <PictureText tone="secondary" numberOfLines={3}>
            {subtitle}
          </PictureText>
        </View>
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <PictureText variant="caption" tone="secondary">
                {label}
              </PictureText>
              <PictureText variant="cardTitle">{value}</PictureText>
            </View>
          ))}
        </View>
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  // The vertical padding clears the controls that apps draw over a story.
  picture: {
    ...getPictureSize(),
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: toPoints(170),
    paddingHorizontal: toPoints(48),
    backgroundColor: colors.darkDeep,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: toPoints(20) },
  titles: { alignSelf: 'stretch', gap: toPoints(12) },
  figures: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: toPoints(48),
    borderRadius: toPoints(60),
    backgroundColor: colors.darkRaised,
  },
  figure: { gap: toPoints(6) },
});
