import { joinGroupSchema } from '@hoofspoor/shared/groups.js';
import { useTranslation } from 'react-i18next';
import { useJoinGroup } from '../../hooks/groups/useGroupActions.js';
import { EditorSheet, TextField, useSchemaForm } from '../index.js';

export const JoinGroupSheet = ({ onJoined, onClose }) => {
  const { t } = useTranslation('groups');
  const joinGroup = useJoinGroup();
  const form = useSchemaForm({
    schema: joinGroupSchema,
    defaultValues: { inviteCode: '' },
    onSubmit: async values => onJoined(await joinGroup(values)),
  });

  return (
    <EditorSheet
      form={form}
      title={t('join.title')}
      submitLabel={t('join.submit')}
      onClose={onClose}
    >
      <TextField
        name="inviteCode"
        label={t('invite.code')}
        hint={t('join.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => form.submit()}
      />
    </EditorSheet>
  );
};
