import { deleteAccountSchema } from '@hoofspoor/shared/accounts.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useSession } from '../../hooks/account/useSession.js';
import {
  Banner,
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
  const { tier } = useCurrentUser();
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
      {tier === 'free' ? null : (
        <Banner tone="warning" message={t('deletion.subscription')} />
      )}
      <Form form={form}>
        <PasswordField name="password" label={t('deletion.password')} />
      </Form>
    </Sheet>
  );
};
