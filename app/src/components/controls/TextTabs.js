import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { ColorDot } from '../display/ColorDot.js';
import { AppText } from '../layout/AppText.js';
import { HorizontalScroller } from '../layout/HorizontalScroller.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';
import { Touchable } from './Touchable.js';

// Keeps part of the previous tab visible, as a sign that the row scrolls.
const SCROLL_MARGIN = 96;

export const TextTabs = ({ options, value, onChange }) => {
  const surface = useSurface();
  const scrollViewRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    });
  }, [selectedOffset]);

  const storeOffset = (tabValue, { x }) =>
    setOffsets(current => ({ ...current, [tabValue]: x }));

  return (
    <HorizontalScroller ref={scrollViewRef}>
      <Row role="tablist" gap="lg">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={event =>
                storeOffset(option.value, event.nativeEvent.layout)
              }
              style={[
                styles.tab,
                isSelected && { borderBottomColor: surface.text.accent },
              ]}
            >
              <AppText
                variant="button"
                tone={isSelected ? 'primary' : 'secondary'}
              >
                {option.label}
              </AppText>
              {option.hasDot ? <ColorDot color={surface.text.accent} /> : null}
            </Touchable>
          );
        })}
      </Row>
    </HorizontalScroller>
  );
};

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.xxs,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
});
