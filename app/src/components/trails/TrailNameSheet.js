import { trailNameSchema } from '@hoofspoor/shared/trails.js';
import { useTranslation } from 'react-i18next';
import { EditorSheet, TextField, useSchemaForm } from '../index.js';

export const TrailNameSheet = ({
  title,
  defaultName = '',
  onSubmit,
  onClose,
}) => {
  const { t } = useTranslation('trails');
  const form = useSchemaForm({
    schema: trailNameSchema,
    defaultValues: { name: defaultName },
    onSubmit,
  });

  return (
    <EditorSheet
      title={title}
      form={form}
      submitLabel={t('form.save')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('form.name')}
        placeholder={t('form.placeholder')}
      />
    </EditorSheet>
  );
};
