import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import {
  AppText,
  Avatar,
  Banner,
  Card,
  PillButton,
  Row,
  RowText,
  showToast,
} from '../index.js';

/** A received share or transfer. `acceptButton` replaces the default one. */
export const InvitationCard = ({
  recordType,
  invitation,
  subtitle,
  description,
  acceptButton,
}) => {
  const { t } = useTranslation('sharing');
  const { runAction } = useRecordActions(recordType);
  const confirmDelete = useConfirmedDelete(recordType);
  const { horseName, senderName } = invitation;

  const acceptInvitation = async () => {
    await runAction(invitation, 'accept', {
      localFields: { isAcceptanceQueued: true },
    });
    showToast(t('invitation.accepted', { horseName }));
  };

  const declineInvitation = () =>
    confirmDelete(invitation, {
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage', { name: senderName }),
      confirmLabel: t('actions.decline'),
    });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={horseName} />
        <RowText variant="cardTitle" title={horseName} subtitle={subtitle} />
      </Row>
      <AppText>{description}</AppText>
      {invitation.isAcceptanceQueued ? (
        <Banner icon={Clock} message={t('invitation.queued')} />
      ) : (
        <Row>
          <PillButton
            isFlexible
            size="small"
            variant="secondary"
            label={t('actions.decline')}
            onPress={declineInvitation}
          />
          {acceptButton ?? (
            <PillButton
              isFlexible
              size="small"
              label={t('actions.accept')}
              onPress={acceptInvitation}
            />
          )}
        </Row>
      )}
    </Card>
  );
};
