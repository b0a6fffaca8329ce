import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from 'react-i18next';
import { OwnBookingsSection } from '../../components/arenas/OwnBookingsSection.js';
import {
  EmptyState,
  FilterChips,
  PillButton,
  Screen,
  TextButton,
} from '../../components/index.js';
import { LiveryInvitationCard } from '../../components/livery/LiveryInvitationCard.js';
import { OwnLiverySections } from '../../components/livery/OwnLiverySections.js';
import { ContactCard } from '../../components/stable/ContactCard.js';
import { UpcomingEventsSection } from '../../components/stable/UpcomingEventsSection.js';
import { YardGroupRow } from '../../components/stable/YardGroupRow.js';
import { useReceivedInvitations } from '../../hooks/stable/useLivery.js';
import { useOwnYards } from '../../hooks/stable/useOwnYards.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import { useUnlinkClient } from '../../hooks/stable/useUnlinkClient.js';

const YardSections = ({ yard: { stable, clients } }) => {
  const { t } = useTranslation('livery');
  const unlinkClient = useUnlinkClient();
  return (
    <>
      {stable ? <YardGroupRow stable={stable} /> : null}
      {clients.map(client => (
        <OwnLiverySections key={client.id} client={client} />
      ))}
      {stable ? (
        <>
          <OwnBookingsSection stableId={stable.id} />
          <UpcomingEventsSection stableId={stable.id} />
          <ContactCard title={t('myYard.contact')} party={stable} />
        </>
      ) : null}
      {clients.map(client => (
        <TextButton
          key={client.id}
          tone="danger"
          label={t('link.unlink')}
          onPress={() => unlinkClient(client, t('link.unlinkByClient'))}
        />
      ))}
    </>
  );
};

export const MyYardScreen = ({ navigation, route }) => {
  const { t } = useTranslation('livery');
  const refresh = useRefresh();
  const invitations = useReceivedInvitations();
  const { yards, isLoading } = useOwnYards();
  const yard =
    yards.find(({ id }) => id === route.params?.stableId) ?? yards[0];

  return (
    <Screen
      title={t('myYard.title')}
      subtitle={yard?.name}
      onRefresh={refresh}
      toolbar={
        yards.length > 1 ? (
          <FilterChips
            label={t('myYard.title')}
            options={yards.map(({ id, name }) => ({ value: id, label: name }))}
            value={yard.id}
            onChange={stableId => navigation.setParams({ stableId })}
          />
        ) : null
      }
      footer={
        yard?.stable ? (
          <PillButton
            label={t('arenas:booking.add')}
            onPress={() => navigation.navigate('Arenas', { stableId: yard.id })}
          />
        ) : null
      }
    >
      {invitations.map(invitation => (
        <LiveryInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {yard ? <YardSections yard={yard} /> : null}
      {!yard && invitations.length === 0 && !isLoading ? (
        <EmptyState
          icon={Warehouse}
          title={t('myYard.emptyTitle')}
          message={t('myYard.emptyMessage')}
        />
      ) : null}
    </Screen>
  );
};
