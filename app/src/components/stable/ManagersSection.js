import { stableStaffType } from '@hoofspoor/shared/stables.js';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useGroupMembers } from '../../hooks/groups/useGroups.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { useRecords } from '../../hooks/data/useRecords.js';
import {
  Avatar,
  EditorSheet,
  IconButton,
  ListGroup,
  ListRow,
  Section,
  SelectField,
} from '../index.js';

const AddManagerSheet = ({ stable, managerIds, onClose }) => {
  const { t } = useTranslation('stable');
  const { members } = useGroupMembers(stable.groupId);
  const form = useRecordForm({
    recordType: stableStaffType,
    defaultValues: { stableId: stable.id },
    getLocalFields: ({ userId }) => ({
      displayName: members.find(member => member.userId === userId).displayName,
    }),
    onSaved: onClose,
  });

  return (
    <EditorSheet title={t('managers.add')} form={form} onClose={onClose}>
      <SelectField
        name="userId"
        label={t('managers.member')}
        hint={t('managers.hint')}
        emptyMessage={t('managers.noMembers')}
        options={members
          .filter(member => !managerIds.includes(member.userId))
          .map(member => ({ value: member.userId, label: member.displayName }))}
      />
    </EditorSheet>
  );
};

export const ManagersSection = ({ stable }) => {
  const { t } = useTranslation('stable');
  const user = useCurrentUser();
  const { guardAction } = useFeatureGate('stable');
  const [isAdding, setIsAdding] = useState(false);
  const confirmDelete = useConfirmedDelete(stableStaffType);
  const { records: staff } = useRecords(stableStaffType, {
    index: 'byStable',
    prefix: [stable.id],
  });
  const isOwner = stable.ownerId === user.id;

  const removeManager = manager =>
    confirmDelete(manager, {
      title: t('managers.removeTitle', { name: manager.displayName }),
      message: t('managers.removeMessage'),
      confirmLabel: t('actions.remove'),
    });

  return (
    <Section
      title={t('managers.title')}
      actionLabel={isOwner ? t('managers.add') : undefined}
      onAction={guardAction(() => setIsAdding(true))}
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={stable.ownerName} />}
          title={stable.ownerName}
          badge={t('managers.owner')}
        />
        {staff.map(manager => (
          <ListRow
            key={manager.id}
            leading={<Avatar name={manager.displayName} />}
            title={manager.displayName}
            trailing={
              isOwner || manager.userId === user.id ? (
                <IconButton
                  icon={UserMinus}
                  size="small"
                  label={t('managers.remove', { name: manager.displayName })}
                  onPress={() => removeManager(manager)}
                />
              ) : null
            }
          />
        ))}
      </ListGroup>
      {isAdding ? (
        <AddManagerSheet
          stable={stable}
          managerIds={[stable.ownerId, ...staff.map(manager => manager.userId)]}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Section>
  );
};
