import { arenaType } from '@hoofspoor/shared/arenas.js';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { FieldRow, EditorSheet, TextField, TimeField } from '../index.js';

const DEFAULT_HOURS = { openingTime: '06:00', closingTime: '19:00' };

/** Adds an arena, or edits `arena`. */
export const ArenaSheet = ({ stableId, arena, onClose }) => {
  const { t } = useTranslation('arenas');
  const confirmDelete = useConfirmedDelete(arenaType);
  const form = useRecordForm({
    recordType: arenaType,
    record: arena,
    defaultValues: { stableId, ...DEFAULT_HOURS },
    onSaved: onClose,
  });

  const deleteArena = () =>
    confirmDelete(arena, {
      title: t('arena.deleteTitle', { name: arena.name }),
      message: t('arena.deleteMessage'),
      onDeleted: onClose,
    });

  return (
    <EditorSheet
      title={t(arena ? 'arena.edit' : 'arena.add')}
      form={form}
      onClose={onClose}
      onDelete={arena ? deleteArena : undefined}
    >
      <TextField
        name="name"
        label={t('labels.name')}
        suggestions={t('arena.suggestions', { returnObjects: true })}
      />
      <TextField
        name="description"
        label={t('arena.description')}
        hint={t('arena.descriptionHint')}
        isOptional
      />
      <FieldRow>
        <TimeField name="openingTime" label={t('arena.opens')} />
        <TimeField name="closingTime" label={t('arena.closes')} />
      </FieldRow>
    </EditorSheet>
  );
};
