import { useTranslation } from 'react-i18next';
import { useGroups } from '../../hooks/groups/useGroups.js';
import { Avatar, SelectField } from '../index.js';

/** `people` are the `{id, displayName}` that the note can be shared with. */
export const NoteSharingFields = ({ people }) => {
  const { t } = useTranslation('notes');
  const { groups } = useGroups();
  return (
    <>
      <SelectField
        name="sharedUserIds"
        label={t('fields.people')}
        placeholder={t('sharing.nobody')}
        emptyMessage={t('sharing.noPeople')}
        options={people.map(person => ({
          value: person.id,
          label: person.displayName,
          leading: <Avatar name={person.displayName} size={36} />,
        }))}
        isMultiple
        isOptional
      />
      <SelectField
        name="sharedGroupIds"
        label={t('fields.groups')}
        placeholder={t('labels.none')}
        emptyMessage={t('sharing.noGroups')}
        hint={t('sharing.hint')}
        options={groups.map(group => ({ value: group.id, label: group.name }))}
        isMultiple
        isOptional
      />
    </>
  );
};
