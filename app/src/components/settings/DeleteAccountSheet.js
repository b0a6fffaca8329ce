import { deleteAccountSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession.js';
import {
  Form,
  PasswordField,
  Sheet,
  showToast,
  SubmitButton,
  useSchemaForm,
} from '../index.js';

export const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation('settings');
  const { deleteAccount } = useSession();
  const form = useSchemaForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await deleteAccount(values);
      showToast(t('deletion.done'));
    },
  });

  return (
    <Sheet
      onClose={onClose}
      title={t('deletion.confirmTitle')}
      subtitle={t('deletion.confirmMessage')}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={t('deletion.confirm')}
        />
      }
    >
      <Form form={form}>
        <PasswordField name="password" label={t('deletion.password')} />
      </Form>
    </Sheet>
  );
};
