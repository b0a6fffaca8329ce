import { max } from 'd3-array';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';

const AVERAGE_CHARACTER_WIDTH = 8;

/** Group labels under the bars, thinned from the last group backwards so that none overlap. */
export const BarLabels = ({ groups, width }) => {
  const { fontScale } = useWindowDimensions();
  const bandWidth = width / groups.length;
  const labelWidth =
    max(groups, group => String(group.label).length) *
      AVERAGE_CHARACTER_WIDTH *
      fontScale +
    spacing.sm;
  const labelInterval = Math.ceil(labelWidth / bandWidth);

  return (
    <View
      aria-hidden
      style={[
        styles.axis,
        { width, height: typography.caption.lineHeight * fontScale },
      ]}
    >
      {groups.map((group, index) =>
        (groups.length - 1 - index) % labelInterval === 0 ? (
          <AppText
            key={index}
            variant="caption"
            tone="secondary"
            isCentered
            numberOfLines={1}
            style={[
              styles.label,
              {
                width: labelWidth,
                left: (index + 0.5) * bandWidth - labelWidth / 2,
              },
            ]}
          >
            {group.label}
          </AppText>
        ) : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { alignSelf: 'flex-end' },
  label: { position: 'absolute' },
});
