import { noteType } from '@hoofspoor/shared/notes.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  confirmAction,
  IconButton,
  ListGroup,
  ListRow,
  PillButton,
  Screen,
} from '../../components/index.js';
import { NoteAudience } from '../../components/notes/NoteAudience.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { formatDateTime, joinDetails } from '../../utils/format.js';

const AuthorControls = ({ note, onEdit, onDeleted }) => {
  const { t } = useTranslation('notes');
  const confirmDelete = useConfirmedDelete(noteType);

  const deleteNote = () =>
    confirmDelete(note, {
      title: t('delete.title'),
      message: t('delete.message'),
      onDeleted,
    });

  return (
    <>
      <NoteAudience note={note} onShare={onEdit} />
      <PillButton
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        onPress={deleteNote}
      />
    </>
  );
};

const RecipientControls = ({ note, onRemoved }) => {
  const { t } = useTranslation('notes');
  const { groups } = useGroups();
  const { runAction } = useRecordActions(noteType);
  const groupNames = groups
    .filter(group => note.sharedGroupIds.includes(group.id))
    .map(group => group.name);

  const removeNote = async () => {
    const isConfirmed = await confirmAction({
      title: t('remove.title'),
      message: t('remove.message', { name: note.ownerName }),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(note, 'leave', { isRemoval: true });
      onRemoved();
    }
  };

  return (
    <>
      <ListGroup title={t('sharing.sharedBy')}>
        <ListRow
          leading={<Avatar name={note.ownerName} size={40} />}
          title={note.ownerName}
          subtitle={groupNames.join(', ')}
        />
      </ListGroup>
      {note.sharedGroupIds.length === 0 ? (
        <PillButton
          variant="secondary"
          label={t('remove.action')}
          onPress={removeNote}
        />
      ) : null}
    </>
  );
};

const NoteDetail = ({ note, navigation }) => {
  const { t } = useTranslation('notes');
  const isAuthor = note.ownerId === useCurrentUser().id;
  const editNote = () => navigation.navigate('NoteForm', { noteId: note.id });
  const goBack = () => navigation.goBack();

  return (
    <Screen
      title={t('detailTitle')}
      subtitle={joinDetails([note.horseName, formatDateTime(note.createdAt)])}
      actions={
        isAuthor ? (
          <IconButton icon={Pencil} label={t('edit')} onPress={editNote} />
        ) : null
      }
    >
      <Card>
        <AppText selectable>{note.body}</AppText>
      </Card>
      {isAuthor ? (
        <AuthorControls note={note} onEdit={editNote} onDeleted={goBack} />
      ) : (
        <RecipientControls note={note} onRemoved={goBack} />
      )}
    </Screen>
  );
};

export const NoteScreen = ({ navigation, route }) => (
  <RecordLoader recordType={noteType} id={route.params.noteId}>
    {note => <NoteDetail note={note} navigation={navigation} />}
  </RecordLoader>
);
