import { liveryInvitationType } from '@hoofspoor/shared/livery.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/account/useAccount.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';
import {
  AppText,
  Card,
  ListGroup,
  PillButton,
  Row,
  SwitchRow,
} from '../index.js';

export const LiveryInvitationCard = ({ invitation }) => {
  const { t } = useTranslation('livery');
  const api = useApi();
  const refresh = useRefresh();
  const { deleteRecord } = useRecordActions(liveryInvitationType);
  const [shouldJoinGroup, setShouldJoinGroup] = useState(true);

  const acceptInvitation = async () => {
    await api.post(`${liveryInvitationType.path}/${invitation.id}/accept`, {
      shouldJoinGroup,
    });
    await refresh();
  };

  return (
    <Card title={t('invitation.title', { name: invitation.stableName })}>
      <AppText tone="secondary">
        {t('invitation.message', { name: invitation.clientName })}
      </AppText>
      <ListGroup>
        <SwitchRow
          title={t('invitation.joinGroup')}
          subtitle={t('invitation.joinGroupHint')}
          value={shouldJoinGroup}
          onChange={setShouldJoinGroup}
        />
      </ListGroup>
      <Row>
        <PillButton
          isFlexible
          variant="secondary"
          label={t('actions.decline')}
          onPress={() => deleteRecord(invitation)}
        />
        <PillButton
          isFlexible
          label={t('actions.accept')}
          onPress={acceptInvitation}
        />
      </Row>
    </Card>
  );
};
