import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListGroup,
  ListRow,
  PillButton,
  Screen,
} from '../../components/index.js';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner.js';
import { AccountRows } from '../../components/settings/AccountRows.js';
import { ExportRow } from '../../components/settings/ExportRow.js';
import { NotificationRows } from '../../components/settings/NotificationRows.js';
import { PreferenceRows } from '../../components/settings/PreferenceRows.js';
import { SupportRows } from '../../components/settings/SupportRows.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettingsActions } from '../../hooks/account/useSettingsActions.js';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { config } = useServices();
  const { confirmSignOut } = useSettingsActions();

  return (
    <Screen title={t('title')}>
      <AccountRows />
      <PreferenceRows />
      <NotificationRows />
      <NotificationPermissionBanner />
      <SupportRows />
      <ListGroup title={t('sections.data')}>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <ListRow
          icon={Trash}
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <PillButton
        variant="secondary"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={confirmSignOut}
      />
      <AppText variant="caption" tone="secondary" isCentered>
        {t('version', { version: config.appVersion })}
      </AppText>
    </Screen>
  );
};
