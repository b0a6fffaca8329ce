import { useTranslation } from 'react-i18next';
import { ActiveChallengesTab } from '../../components/challenges/ActiveChallengesTab.js';
import { Screen, TextTabs } from '../../components/index.js';
import { AchievementsTab } from '../../components/medals/AchievementsTab.js';
import { MedalsTab } from '../../components/medals/MedalsTab.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const TABS = ['active', 'medals', 'achievements'];

export const ChallengesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('challenges');
  const refresh = useRefresh();
  const selectedTab = route.params?.tab ?? 'active';
  const selectTab = tab => navigation.setParams({ tab });

  const screenProps = {
    title: t('title'),
    onRefresh: refresh,
    toolbar: (
      <TextTabs
        value={selectedTab}
        onChange={selectTab}
        options={TABS.map(tab => ({ value: tab, label: t(`tabs.${tab}`) }))}
      />
    ),
  };

  if (selectedTab === 'medals') {
    return (
      <MedalsTab
        screenProps={screenProps}
        onOpenChallenges={() => selectTab('active')}
      />
    );
  }
  return (
    <Screen {...screenProps}>
      {selectedTab === 'active' ? <ActiveChallengesTab /> : <AchievementsTab />}
    </Screen>
  );
};
