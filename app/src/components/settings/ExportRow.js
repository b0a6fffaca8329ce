import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useSettingsActions } from '../../hooks/account/useSettingsActions.js';
import { ListRow } from '../index.js';

export const ExportRow = () => {
  const { t } = useTranslation('settings');
  const { exportData } = useSettingsActions();
  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      onPress={exportData}
    />
  );
};
