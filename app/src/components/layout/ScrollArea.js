import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';

/** Provides `scrollToTopmost(views)` of the nearest ScrollArea. */
export const ScrollAreaContext = createContext(null);

const measureTop = (view, container) =>
  new Promise(resolve =>
    view.measureLayout(container, (_left, top) => resolve(top)),
  );

export const ScrollArea = ({ contentStyle, children, ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToTopmost = useCallback(async views => {
    const offsets = await Promise.all(
      views.map(view => measureTop(view, contentRef.current)),
    );
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, Math.min(...offsets) - spacing.lg),
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <ScrollAreaContext value={scrollToTopmost}>
          {children}
        </ScrollAreaContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
