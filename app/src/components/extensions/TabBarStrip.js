import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme.js';
import { openScreen } from '../../navigation/openScreen.js';
import { AppText, ColorDot, Touchable } from '../index.js';

/** A contribution to 'tabBar.strips': opens the `screen` of an activity in progress. */
export const TabBarStrip = ({ screen, isActive, title, value }) => (
  <Touchable onPress={() => openScreen(screen)} style={styles.strip}>
    <ColorDot color={isActive ? colors.success : colors.warning} />
    <AppText variant="row" numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
    <AppText variant="row" style={styles.value}>
      {value}
    </AppText>
    <ChevronRight size={sizes.icon} color={colors.white} />
  </Touchable>
);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
