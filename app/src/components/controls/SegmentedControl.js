import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { useSurface } from '../layout/Surface.js';
import { Touchable } from './Touchable.js';

export const SegmentedControl = ({ options, value, onChange, label }) => {
  const surface = useSurface();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: surface.control }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: surface.text.primary },
            ]}
          >
            <AppText
              variant="row"
              tone={isSelected ? 'inverse' : 'neutral'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
