import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExtensionSlot } from '../components/extensions/ExtensionSlot.js';
import { AppText, Surface, Touchable } from '../components/index.js';
import { PhotoImage } from '../components/photos/PhotoImage.js';
import { colors, radii, sizes, spacing } from '../constants/theme.js';
import { useOwnProfile } from '../hooks/account/useOwnProfile.js';
import { TABS } from './tabs.js';

const TAB_ICON_SIZE = 22;

const TabIcon = ({ tab: { icon: Icon, isProfile }, color }) => {
  const [photoKey] = useOwnProfile().photoKeys;
  return isProfile && photoKey ? (
    <PhotoImage photoKey={photoKey} style={styles.photo} />
  ) : (
    <Icon size={TAB_ICON_SIZE} color={color} />
  );
};

const TabButton = ({ tab, isSelected, onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <TabIcon
          tab={tab}
          color={isSelected ? colors.white : colors.onDarkSecondary}
        />
        <ExtensionSlot slot={`tabBar.badges.${tab.name}`} />
      </View>
      <AppText
        variant="caption"
        tone={isSelected ? 'primary' : 'secondary'}
        numberOfLines={1}
      >
        {t(tab.labelKey)}
      </AppText>
    </Touchable>
  );
};

export const TabBar = ({ state, navigation }) => {
  const insets = useSafeAreaInsets();

  const selectTab = (route, isSelected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <Surface name="dark">
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <ExtensionSlot slot="tabBar.strips" />
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              tab={TABS.find(tab => tab.name === route.name)}
              isSelected={index === state.index}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </View>
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.darkDeep },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  photo: { width: 26, height: 26, borderRadius: radii.pill },
  selectedIcon: { backgroundColor: colors.accent },
});
