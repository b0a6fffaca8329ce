import {
  DEFAULT_PAYMENT_TERM_DAYS,
  stableType,
} from '@hoofspoor/shared/stables.js';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  Section,
  TextField,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const BANK_NAMES = [
  'Absa',
  'Capitec',
  'FNB',
  'Investec',
  'Nedbank',
  'Standard Bank',
];

const StableForm = ({ stable, navigation }) => {
  const { t } = useTranslation('stable');
  const user = useCurrentUser();
  const form = useRecordForm({
    recordType: stableType,
    record: stable,
    defaultValues: { paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS },
    getLocalFields: () =>
      stable
        ? {}
        : { ownerId: user.id, ownerName: user.displayName, isManager: true },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t(stable ? 'form.edit' : 'intro.action')} form={form}>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField
        name="address"
        label={t('fields.address')}
        hint={t('form.addressHint')}
        isMultiline
      />
      <TextField
        name="phone"
        label={t('fields.phone')}
        kind="phone"
        isOptional
      />
      <TextField
        name="email"
        label={t('fields.email')}
        kind="email"
        isOptional
      />
      <Section title={t('form.billing')}>
        <NumberField
          name="vatNumber"
          label={t('fields.vatNumber')}
          hint={t('form.vatHint')}
          isInteger
          isOptional
        />
        <NumberField
          name="paymentTermDays"
          label={t('fields.paymentTermDays')}
          unit={t('dayUnit')}
          isInteger
        />
      </Section>
      <Section title={t('form.bank')}>
        <TextField
          name="bankName"
          label={t('fields.bankName')}
          suggestions={BANK_NAMES}
          isOptional
        />
        <TextField
          name="bankAccountName"
          label={t('fields.bankAccountName')}
          autoCapitalize="words"
          isOptional
        />
        <NumberField
          name="bankAccountNumber"
          label={t('fields.bankAccountNumber')}
          isInteger
          isOptional
        />
        <NumberField
          name="bankBranchCode"
          label={t('fields.bankBranchCode')}
          isInteger
          isOptional
        />
      </Section>
    </FormScreen>
  );
};

export const StableFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={stableType} id={route.params?.stableId}>
    {stable => <StableForm stable={stable} navigation={navigation} />}
  </RecordLoader>
);
