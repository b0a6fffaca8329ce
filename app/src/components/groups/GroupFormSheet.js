import { GROUP_KINDS, groupType } from '@hoofspoor/shared/groups.js';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { EditorSheet, SegmentedField, TextField } from '../index.js';

const getCreatorFields = () => ({
  isAdmin: true,
  inviteCode: null,
  joinedAt: new Date().toISOString(),
});

export const GroupFormSheet = ({ group, onSaved, onClose }) => {
  const { t } = useTranslation('groups');
  const form = useRecordForm({
    recordType: groupType,
    record: group,
    defaultValues: { kind: 'friends' },
    getLocalFields: group ? undefined : getCreatorFields,
    onSaved,
  });

  return (
    <EditorSheet
      form={form}
      title={t(group ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t(group ? 'actions.save' : 'form.create')}
      onClose={onClose}
    >
      <TextField name="name" label={t('form.name')} autoCapitalize="words" />
      <SegmentedField
        name="kind"
        label={t('form.kind')}
        hint={t(`kindHints.${form.watch('kind')}`)}
        options={GROUP_KINDS.map(kind => ({
          value: kind,
          label: t(`kinds.${kind}`),
        }))}
      />
    </EditorSheet>
  );
};
