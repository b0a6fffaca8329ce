import { noteType } from '@hoofspoor/shared/notes.js';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { Avatar, IconButton, ListGroup, ListRow } from '../index.js';

/** Lists who can read the user's own note, each with a button to unshare it. */
export const NoteAudience = ({ note, onShare }) => {
  const { t } = useTranslation('notes');
  const { groups } = useGroups();
  const { updateRecord } = useRecordActions(noteType);
  // `sharedUsers` still lists a recipient whose removal is queued.
  const sharedUsers = note.sharedUsers.filter(({ id }) =>
    note.sharedUserIds.includes(id),
  );
  const sharedGroups = groups.filter(({ id }) =>
    note.sharedGroupIds.includes(id),
  );

  const renderUnshareButton = (field, removedId, name) => (
    <IconButton
      icon={X}
      size="small"
      variant="plain"
      label={t('sharing.unshare', { name })}
      onPress={() =>
        updateRecord(note, {
          [field]: note[field].filter(id => id !== removedId),
        })
      }
    />
  );

  return (
    <ListGroup title={t('sharing.audience')}>
      {sharedUsers.length + sharedGroups.length === 0 ? (
        <ListRow icon={Lock} tone="neutral" title={t('sharing.onlyYou')} />
      ) : null}
      {sharedUsers.map(({ id, displayName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          trailing={renderUnshareButton('sharedUserIds', id, displayName)}
        />
      ))}
      {sharedGroups.map(({ id, name }) => (
        <ListRow
          key={id}
          icon={Users}
          title={name}
          trailing={renderUnshareButton('sharedGroupIds', id, name)}
        />
      ))}
      <ListRow icon={UserPlus} title={t('sharing.share')} onPress={onShare} />
    </ListGroup>
  );
};
