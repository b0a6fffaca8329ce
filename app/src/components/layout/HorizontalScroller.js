import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';

/** A row that scrolls under the page's side margins. */
export const HorizontalScroller = ({ children, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
