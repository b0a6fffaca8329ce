import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import { MenuSlot } from '../../components/extensions/MenuSlot.js';
import {
  AppText,
  Badge,
  Card,
  Row,
  Screen,
  Stack,
} from '../../components/index.js';
import { PhotoAvatar } from '../../components/photos/PhotoAvatar.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useOwnProfile } from '../../hooks/account/useOwnProfile.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const YouScreen = () => {
  const { t } = useTranslation('you');
  const { email, tier } = useCurrentUser();
  const { displayName, photoKeys } = useOwnProfile();
  const refresh = useRefresh();

  return (
    <Screen title={t('tabs.you')} onRefresh={refresh}>
      <Card>
        <Row gap="lg">
          <PhotoAvatar name={displayName} photoKey={photoKeys[0]} size={64} />
          <Stack gap="xs" isFlexible>
            <AppText variant="cardTitle" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText variant="detail" tone="secondary" numberOfLines={1}>
              {email}
            </AppText>
            <Row>
              <Badge
                tone="accent"
                label={t('plan', { tier: t(`tiers.${tier}`) })}
              />
            </Row>
          </Stack>
        </Row>
      </Card>
      <ExtensionSlot slot="you.cards" />
      <MenuSlot slot="you.ridingMenu" title={t('sections.riding')} />
      <MenuSlot slot="you.workMenu" title={t('sections.work')} />
      <MenuSlot slot="you.accountMenu" title={t('sections.account')} />
    </Screen>
  );
};
