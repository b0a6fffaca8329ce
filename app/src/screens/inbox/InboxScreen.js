import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { VerifyEmailBanner } from '../../components/accounts/VerifyEmailBanner.js';
import { InboxMenu } from '../../components/inbox/InboxMenu.js';
import { NoticeRow } from '../../components/inbox/NoticeRow.js';
import { EmptyState, ListScreen } from '../../components/index.js';
import { ShareInvitationCard } from '../../components/sharing/ShareInvitationCard.js';
import { TransferInvitationCard } from '../../components/sharing/TransferInvitationCard.js';
import { useInvitations } from '../../hooks/horses/useInvitations.js';
import { useNotices } from '../../hooks/useNotices.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

export const InboxScreen = () => {
  const { t } = useTranslation('inbox');
  const { records: notices, isLoading, loadMore } = useNotices();
  const { shares, transfers } = useInvitations();
  const refresh = useRefresh();
  const hasInvitations = shares.length + transfers.length > 0;

  return (
    <ListScreen
      title={t('title')}
      actions={notices.length > 0 ? <InboxMenu /> : null}
      header={
        <>
          <VerifyEmailBanner />
          {transfers.map(transfer => (
            <TransferInvitationCard key={transfer.id} transfer={transfer} />
          ))}
          {shares.map(share => (
            <ShareInvitationCard key={share.id} share={share} />
          ))}
        </>
      }
      data={notices}
      renderItem={({ item }) => <NoticeRow notice={item} />}
      isLoading={isLoading}
      onEndReached={loadMore}
      onRefresh={refresh}
      emptyState={
        hasInvitations ? null : (
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
    />
  );
};
