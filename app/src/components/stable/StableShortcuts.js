import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { useCurrentContracts } from '../../hooks/useLivery.js';
import { useStables } from '../../hooks/useStables.js';
import { ListRow } from '../index.js';

const StableShortcut = ({ stable }) => {
  const { t } = useTranslation('stable');
  const navigation = useNavigation();
  const { contracts } = useCurrentContracts(stable.id);
  const { id: stableId, name, isManager } = stable;
  return (
    <ListRow
      isCard
      icon={Warehouse}
      title={t(isManager ? 'title' : 'livery:myYard.title')}
      subtitle={
        isManager
          ? `${name} · ${t('horseCount', { count: contracts.length })}`
          : name
      }
      onPress={() =>
        navigation.navigate(isManager ? 'Stable' : 'MyYard', { stableId })
      }
    />
  );
};

export const StableShortcuts = () =>
  useStables().stables.map(stable => (
    <StableShortcut key={stable.id} stable={stable} />
  ));
