import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { LoadingState } from '../feedback/LoadingState.js';
import { ScreenFrame } from './ScreenFrame.js';
import { ScreenTitle } from './ScreenTitle.js';
import { Stack } from './Stack.js';
import { useBottomInset } from './TabBarVisibleContext.js';
import { useRefreshControl } from './useRefreshControl.js';
import { useScreenHeader } from './useScreenHeader.js';

export const ListScreen = ({
  title,
  subtitle,
  actions,
  onBack,
  hasCompactTitle,
  toolbar,
  header,
  emptyState,
  listFooter,
  footer,
  onRefresh,
  isDark = false,
  isLoading = false,
  isLoadingMore = false,
  gap = 'sm',
  ...listProps
}) => {
  const { headerProps, isTitleInContent, handleScroll } = useScreenHeader({
    title,
    subtitle,
    actions,
    onBack,
    hasCompactTitle,
  });
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const listHeader =
    isTitleInContent || toolbar || header ? (
      <Stack gap="lg" style={{ marginBottom: spacing.lg - spacing[gap] }}>
        {isTitleInContent && <ScreenTitle title={title} subtitle={subtitle} />}
        {toolbar ? <Stack>{toolbar}</Stack> : null}
        {header}
      </Stack>
    ) : null;

  return (
    <ScreenFrame headerProps={headerProps} footer={footer} isDark={isDark}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        // Clipping detaches a row on Android, which dismisses a Sheet inside it.
        removeClippedSubviews={false}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        onEndReachedThreshold={1}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View style={styles.empty}>
            {isLoading ? <LoadingState /> : emptyState}
          </View>
        }
        ListFooterComponent={
          <Stack>
            {isLoadingMore ? <LoadingState /> : null}
            {listFooter}
          </Stack>
        }
        contentContainerStyle={[
          styles.content,
          {
            gap: spacing[gap],
            paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
          },
        ]}
        {...listProps}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  empty: { flexGrow: 1 },
});
