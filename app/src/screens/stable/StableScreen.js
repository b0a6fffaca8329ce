import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  TextTabs,
} from '../../components/index.js';
import { LockedState } from '../../components/plans/LockedState.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { useExtensions } from '../../hooks/useExtensions.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useStables } from '../../hooks/stable/useStables.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

/** A 'stable.tabs' entry is `{order, key, titleKey, Component, Footer?}`; both receive `stable`. */
const StableHub = ({ stable, tabKey, navigation }) => {
  const { t } = useTranslation('stable');
  const refresh = useRefresh();
  const tabs = useExtensions('stable.tabs');
  const { key, Component, Footer } =
    tabs.find(tab => tab.key === tabKey) ?? tabs[0];

  return (
    <Screen
      title={stable.name}
      hasCompactTitle
      onRefresh={refresh}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() =>
            navigation.navigate('StableSettings', { stableId: stable.id })
          }
        />
      }
      toolbar={
        <TextTabs
          options={tabs.map(tab => ({
            value: tab.key,
            label: t(tab.titleKey),
          }))}
          value={key}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      footer={Footer ? <Footer stable={stable} /> : null}
    >
      <ReadOnlyBanner feature="stable" />
      <Component key={stable.id} stable={stable} />
    </Screen>
  );
};

const StableIntroduction = ({ navigation }) => {
  const { t } = useTranslation('stable');
  const { isUnlocked } = useFeatureGate('stable');
  const text = { title: t('intro.title'), message: t('intro.message') };

  return isUnlocked ? (
    <EmptyState
      icon={Warehouse}
      actionLabel={t('intro.action')}
      onAction={() => navigation.navigate('StableForm')}
      {...text}
    />
  ) : (
    <LockedState feature="stable" {...text} />
  );
};

export const StableScreen = ({ navigation, route }) => {
  const { t } = useTranslation('stable');
  const { stableId, tab } = route.params ?? {};
  const { managedStables, isLoading } = useStables();
  const stable =
    managedStables.find(({ id }) => id === stableId) ?? managedStables[0];

  if (stable) {
    return <StableHub stable={stable} tabKey={tab} navigation={navigation} />;
  }
  return (
    <Screen title={t('title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <StableIntroduction navigation={navigation} />
      )}
    </Screen>
  );
};
