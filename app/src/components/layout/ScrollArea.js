import { createContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

/** Provides `{scrollToTopmost(views), setFocusedView(view)}` of the nearest ScrollArea. */
export const ScrollAreaContext = createContext(null);

const measureView = (view, container) =>
  new Promise(resolve =>
    view.measureLayout(container, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/**
 * Without `isFullHeight` nothing here may have flexGrow: on a phone, Yoga would
 * stretch a content-sized parent, such as a sheet, to its maximum height.
 */
export const ScrollArea = ({
  isFullHeight = false,
  contentStyle,
  onScroll,
  children,
  ...scrollViewProps
}) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);
  const offsetRef = useRef(0);
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;

  const controls = useMemo(
    () => ({
      scrollToTopmost: async views => {
        const frames = await Promise.all(
          views.map(view => measureView(view, contentRef.current)),
        );
        const top = Math.min(...frames.map(frame => frame.top));
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
      },
      setFocusedView: view => {
        focusedViewRef.current = view;
      },
    }),
    [],
  );

  // The viewport shrinks when the keyboard opens.
  const revealFocusedView = async ({ nativeEvent: { layout } }) => {
    if (!focusedViewRef.current) {
      return;
    }
    const { bottom } = await measureView(
      focusedViewRef.current,
      contentRef.current,
    );
    const minimumOffset = bottom + spacing.xxl - layout.height;
    if (minimumOffset > offsetRef.current) {
      scrollViewRef.current?.scrollTo({ y: minimumOffset });
    }
  };

  const handleScroll = event => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  };

  return (
    <ScrollView
      ref={scrollViewRef}

      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onLayout={revealFocusedView}
      style={heightStyle}
      contentContainerStyle={heightStyle}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[heightStyle, contentStyle]}
      >
        <ScrollAreaContext value={controls}>{children}</ScrollAreaContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  contentHeight: { flexGrow: 0 },
});
