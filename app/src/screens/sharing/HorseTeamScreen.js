import { hasHorsePermission, horseType } from '@hoofspoor/shared/horses.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyHorseBanner } from '../../components/horses/ReadOnlyHorseBanner.js';
import {
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  PillButton,
  Screen,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { LeaveTeamButton } from '../../components/sharing/LeaveTeamButton.js';
import { ShareSheet } from '../../components/sharing/ShareSheet.js';
import { TeamList } from '../../components/sharing/TeamList.js';
import { TransferBanner } from '../../components/sharing/TransferBanner.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useHorseTeam } from '../../hooks/horses/useHorseTeam.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const OwnerView = ({ horse, team, navigation }) => {
  const { t } = useTranslation('sharing');
  const [selectedShare, setSelectedShare] = useState(null);
  return (
    <>
      <ReadOnlyHorseBanner horse={horse} />
      {team.pendingTransfer ? (
        <TransferBanner transfer={team.pendingTransfer} />
      ) : null}
      <TeamList
        horse={horse}
        shares={team.acceptedShares}
        onSelectShare={setSelectedShare}
      />
      <ListGroup title={t('team.invited')}>
        {team.pendingShares.map(share => (
          <ListRow
            key={share.id}
            icon={Mail}
            tone="neutral"
            title={share.email}
            subtitle={t(share.isPending ? 'team.notSent' : 'team.notAnswered', {
              role: t(`horses:roles.${share.role}`),
            })}
            onPress={() => setSelectedShare(share)}
          />
        ))}
      </ListGroup>
      {team.shares.length === 0 ? (
        <EmptyState
          isCompact
          icon={Users}
          title={t('team.emptyTitle')}
          message={t('team.emptyMessage')}
        />
      ) : null}
      {team.pendingTransfer ? null : (
        <ListGroup title={t('transfer.section')}>
          <ListRow
            icon={ArrowRightLeft}
            title={t('transfer.action')}
            subtitle={t('transfer.actionSubtitle')}
            onPress={() =>
              navigation.navigate('TransferHorse', { horseId: horse.id })
            }
          />
        </ListGroup>
      )}
      {selectedShare ? (
        <ShareSheet
          horse={horse}
          share={selectedShare}
          onClose={() => setSelectedShare(null)}
        />
      ) : null}
    </>
  );
};

const MemberView = ({ horse, team }) => {
  const { t } = useTranslation('sharing');
  const user = useCurrentUser();
  // A yard's managers have access without a share of their own.
  const ownShare = team.acceptedShares.find(share => share.userId === user.id);
  return (
    <>
      <TeamList horse={horse} shares={team.acceptedShares} />
      <Banner
        icon={Users}
        title={t('team.ownRole', { role: t(`horses:roles.${horse.role}`) })}
        message={t(`roleDescriptions.${horse.role}`)}
      />
      {ownShare ? <LeaveTeamButton share={ownShare} /> : null}
    </>
  );
};

const HorseTeam = ({ horse, navigation }) => {
  const { t } = useTranslation('sharing');
  const team = useHorseTeam(horse.id);
  const refresh = useRefresh();
  const TeamView = horse.role === 'owner' ? OwnerView : MemberView;

  return (
    <Screen
      title={t('team.title')}
      subtitle={horse.name}
      onRefresh={refresh}
      footer={
        hasHorsePermission(horse, 'share') ? (
          <PillButton
            icon={UserPlus}
            label={t('invite.title')}
            onPress={() =>
              navigation.navigate('ShareHorse', { horseId: horse.id })
            }
          />
        ) : null
      }
    >
      {team.isLoading ? null : (
        <TeamView horse={horse} team={team} navigation={navigation} />
      )}
    </Screen>
  );
};

export const HorseTeamScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params.horseId}>
    {horse => <HorseTeam horse={horse} navigation={navigation} />}
  </RecordLoader>
);
