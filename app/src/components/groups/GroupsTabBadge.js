import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useUnreadCounts } from '../../hooks/groups/useUnreadCounts.js';

export const GroupsTabBadge = () => {
  const { groups } = useGroups();
  const hasUnread = useUnreadCounts(groups).some(
    ({ feed, announcements }) => feed + announcements > 0,
  );
  return hasUnread ? <View testID="groups-unread" style={styles.dot} /> : null;
};

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 3,
    right: 7,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
