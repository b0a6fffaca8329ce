import { formatInviteCode } from '@hoofspoor/shared/groups.js';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInviteActions } from '../../hooks/groups/useGroupActions.js';
import {
  AppText,
  Banner,
  Card,
  IconButton,
  PillButton,
  Row,
  Stack,
} from '../index.js';

export const InviteCard = ({ group }) => {
  const { t } = useTranslation('groups');
  const { shareCode, renewCode } = useInviteActions(group);

  if (!group.inviteCode) {
    return (
      <Banner
        message={t(group.isAdmin ? 'invite.pending' : 'invite.adminsOnly')}
      />
    );
  }
  return (
    <Card isDark isHero gap="lg">
      <Stack gap="xs">
        <AppText variant="label" tone="secondary">
          {t('invite.code')}
        </AppText>
        <AppText
          selectable
          variant="figure"
          maxFontSizeMultiplier={1.1}
          testID="invite-code"
          style={styles.code}
        >
          {formatInviteCode(group.inviteCode)}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {t('invite.hint')}
        </AppText>
      </Stack>
      <Row>
        <PillButton
          isFlexible
          icon={Share2}
          label={t('invite.share')}
          onPress={shareCode}
        />
        {group.isAdmin && (
          <IconButton
            icon={RefreshCw}
            label={t('invite.renew')}
            onPress={renewCode}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
