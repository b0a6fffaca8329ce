import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme.js';
import { getPictureSize } from './pictureSize.js';

/** Scales a picture to fit the space that is left in its parent. */
export const PicturePreview = ({ label, children }) => {
  const [scale, setScale] = useState(0);
  const { width, height } = getPictureSize();
  const updateScale = ({ nativeEvent: { layout } }) =>
    setScale(Math.min(layout.width / width, layout.height / height));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={updateScale}
      style={[styles.centered, styles.area]}
    >
      {scale > 0 && (
        <View
          aria-hidden
          style={[
            styles.centered,
            styles.frame,
            { width: width * scale, height: height * scale },
          ]}
        >
          <View style={{ width, height, transform: [{ scale }] }}>
            {children}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  area: { flex: 1 },
  frame: { borderRadius: radii.sheet, overflow: 'hidden' },
});
