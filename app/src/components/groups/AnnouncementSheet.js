import { announcementType } from '@hoofspoor/shared/groups.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { EditorSheet, TextField } from '../index.js';

export const AnnouncementSheet = ({ group, announcement, onClose }) => {
  const { t } = useTranslation('groups');
  const user = useCurrentUser();
  const form = useRecordForm({
    recordType: announcementType,
    record: announcement,
    defaultValues: { groupId: group.id },
    getLocalFields: () => ({ authorId: user.id, authorName: user.displayName }),
    onSaved: onClose,
  });

  return (
    <EditorSheet
      form={form}
      title={t(announcement ? 'announcements.edit' : 'announcements.new')}
      subtitle={t('announcements.audience', { name: group.name })}
      submitLabel={t(announcement ? 'actions.save' : 'announcements.post')}
      onClose={onClose}
    >
      <TextField name="body" label={t('announcements.message')} isMultiline />
    </EditorSheet>
  );
};
