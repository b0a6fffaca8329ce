import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { PhotoTile } from './PhotoTile.js';

export const PhotoCarousel = ({ photoKeys }) => {
  const contentWidth = useWindowDimensions().width - 2 * spacing.page;
  // A narrower photo lets the edge of the next one show.
  const width = photoKeys.length > 1 ? contentWidth - spacing.xl : contentWidth;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {photoKeys.map((photoKey, index) => (
        <PhotoTile
          key={photoKey}
          photoKey={photoKey}
          index={index}
          isFullSize
          style={[styles.photo, { width }]}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.sheet },
});
