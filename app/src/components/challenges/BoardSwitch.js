import { groupMemberType } from '@hoofspoor/shared/groups.js';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/groups/useGroups.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { ListGroup, SwitchRow, useAsyncAction } from '../index.js';

export const BoardSwitch = ({ groupId }) => {
  const { t } = useTranslation('challenges');
  const membership = useMembership(groupId);
  const { updateRecord } = useRecordActions(groupMemberType);
  const { runAction: setIsOnBoard } = useAsyncAction(isOnBoard =>
    updateRecord(membership, { isOnBoard }),
  );

  return membership ? (
    <ListGroup>
      <SwitchRow
        title={t('board.optIn')}
        subtitle={t('board.optInDetail')}
        value={membership.isOnBoard}
        onChange={setIsOnBoard}
      />
    </ListGroup>
  ) : null;
};
