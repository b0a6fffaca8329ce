import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../hooks/useRecordActions.js';
import {
  AppText,
  Avatar,
  Banner,
  Card,
  confirmAction,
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
  const { runAction, deleteRecord } = useRecordActions(recordType);
  const { horseName, senderName } = invitation;

  const acceptInvitation = async () => {
    await runAction(invitation, 'accept', {
      localFields: { isAcceptanceQueued: true },
    });
    showToast(t('invitation.accepted', { horseName }));
  };

  const declineInvitation = async () => {
    const isConfirmed = await confirmAction({
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage', { name: senderName }),
      confirmLabel: t('actions.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(invitation);
    }
  };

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
