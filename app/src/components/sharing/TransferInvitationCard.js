import { canOwnAnotherHorse } from '@hoofspoor/shared/horses.js';
import { horseTransferType } from '@hoofspoor/shared/horseShares.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useOwnedHorses } from '../../hooks/horses/useHorses.js';
import { PillButton } from '../index.js';
import { InvitationCard } from './InvitationCard.js';

export const TransferInvitationCard = ({ transfer }) => {
  const { t } = useTranslation('sharing');
  const { tier } = useCurrentUser();
  const { ownedHorses } = useOwnedHorses();
  const { openPaywall } = useFeatureGate('unlimitedHorses');
  const hasCapacity = canOwnAnotherHorse(tier, ownedHorses.length);

  return (
    <InvitationCard
      recordType={horseTransferType}
      invitation={transfer}
      subtitle={t('invitation.transferFrom', { name: transfer.senderName })}
      description={t(
        hasCapacity
          ? 'invitation.transferDescription'
          : 'invitation.transferOverLimit',
      )}
      acceptButton={
        hasCapacity ? null : (
          <PillButton
            isFlexible
            size="small"
            label={t('actions.seePlans')}
            onPress={openPaywall}
          />
        )
      }
    />
  );
};
