import { RefreshControl } from 'react-native';
import { colors, toneColors } from '../../constants/theme.js';
import { useAsyncAction } from '../controls/useAsyncAction.js';

/** Returns the `refreshControl` element for an async `onRefresh`, if there is one. */
export const useRefreshControl = onRefresh => {
  const { isPending, runAction } = useAsyncAction(onRefresh);
  return onRefresh ? (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      colors={[colors.accent]}
      tintColor={toneColors.neutral}
    />
  ) : undefined;
};
