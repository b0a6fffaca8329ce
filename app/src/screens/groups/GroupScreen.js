import { groupType } from '@hoofspoor/shared/groups.js';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TextTabs } from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useDisconnectedPolling } from '../../hooks/groups/useDisconnectedPolling.js';
import { useExtensions } from '../../hooks/useExtensions.js';
import { useGroupSubtitle } from '../../hooks/groups/useGroups.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useUnreadCounts } from '../../hooks/groups/useUnreadCounts.js';

/**
 * A tab contributes either `Component({group})`, which is content for a scrolling
 * screen, or `ListComponent({group, screenProps})`, which renders its own ListScreen.
 */
const GroupTabs = ({ group, tabKey, navigation }) => {
  const { t } = useTranslation('groups');
  const tabs = useExtensions('group.tabs');
  const subtitle = useGroupSubtitle(group);
  const [unreadCounts] = useUnreadCounts([group]);
  const refresh = useRefresh();
  useDisconnectedPolling();
  const selectedTab = tabs.find(tab => tab.key === tabKey) ?? tabs[0];

  const screenProps = {
    title: group.name,
    subtitle,
    onRefresh: refresh,
    actions: (
      <IconButton
        icon={UsersRound}
        label={t('members.open')}
        onPress={() =>
          navigation.navigate('GroupMembers', { groupId: group.id })
        }
      />
    ),
    toolbar: (
      <TextTabs
        value={selectedTab.key}
        onChange={tab => navigation.setParams({ tab })}
        options={tabs.map(({ key, titleKey }) => ({
          value: key,
          label: t(titleKey),
          hasDot: unreadCounts[key] > 0,
        }))}
      />
    ),
  };

  return selectedTab.ListComponent ? (
    <selectedTab.ListComponent group={group} screenProps={screenProps} />
  ) : (
    <Screen {...screenProps}>
      <selectedTab.Component group={group} />
    </Screen>
  );
};

export const GroupScreen = ({ navigation, route: { params } }) => (
  <RecordLoader recordType={groupType} id={params.groupId}>
    {group => (
      <GroupTabs
        key={group.id}
        group={group}
        tabKey={params.tab}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
