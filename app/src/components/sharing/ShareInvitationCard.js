import { horseShareType } from '@hoofspoor/shared/horseShares.js';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from './InvitationCard.js';

export const ShareInvitationCard = ({ share }) => {
  const { t } = useTranslation('sharing');
  return (
    <InvitationCard
      recordType={horseShareType}
      invitation={share}
      subtitle={t(`invitation.invitedAs.${share.role}`, {
        name: share.senderName,
      })}
      description={t(`roleDescriptions.${share.role}`)}
    />
  );
};
