import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { ScreenFrame } from './ScreenFrame.js';
import { ScreenTitle } from './ScreenTitle.js';
import { ScrollArea } from './ScrollArea.js';
import { Stack } from './Stack.js';
import { useBottomInset } from './TabBarVisibleContext.js';
import { useRefreshControl } from './useRefreshControl.js';
import { useScreenHeader } from './useScreenHeader.js';

export const Screen = ({
  toolbar,
  footer,
  onRefresh,
  isDark = false,
  isScrollable = true,
  style,
  children,
  ...headerOptions
}) => {
  const { headerProps, isTitleInContent, handleScroll } = useScreenHeader({
    hasCompactTitle: !isScrollable,
    ...headerOptions,
  });
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const endSpacing = isScrollable ? spacing.xl : 0;
  const contentStyle = [
    styles.content,
    { paddingBottom: endSpacing + (footer ? 0 : bottomInset) },
    style,
  ];
  const content = (
    <>
      {isTitleInContent && (
        <ScreenTitle
          title={headerProps.title}
          subtitle={headerProps.subtitle}
        />
      )}
      {toolbar ? <Stack>{toolbar}</Stack> : null}
      {children}
    </>
  );

  return (
    <ScreenFrame headerProps={headerProps} footer={footer} isDark={isDark}>
      {isScrollable ? (
        <ScrollArea
          contentStyle={contentStyle}
          refreshControl={refreshControl}
          onScroll={handleScroll}
          isFullHeight
        >
          {content}
        </ScrollArea>
      ) : (
        <View style={[styles.fixed, contentStyle]}>{content}</View>
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  fixed: { flex: 1 },
});
