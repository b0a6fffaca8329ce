import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../index.js';

export const ClientFields = () => {
  const { t } = useTranslation('livery');
  return (
    <>
      <TextField name="name" label={t('client.name')} kind="name" />
      <TextField
        name="email"
        label={t('stable:fields.email')}
        hint={t('client.emailHint')}
        kind="email"
        autoComplete="off"
        isOptional
      />
      <TextField
        name="phone"
        label={t('stable:fields.phone')}
        kind="phone"
        autoComplete="off"
        isOptional
      />
      <TextField
        name="address"
        label={t('stable:fields.address')}
        hint={t('stable:form.addressHint')}
        isMultiline
        isOptional
      />
      <NumberField
        name="vatNumber"
        label={t('stable:fields.vatNumber')}
        isInteger
        isOptional
      />
    </>
  );
};
