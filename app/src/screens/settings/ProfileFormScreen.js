import { profileType } from '@hoofspoor/shared/profiles.js';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/index.js';
import { PhotoField } from '../../components/photos/PhotoField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';

const ProfileForm = ({ profile, navigation }) => {
  const { t } = useTranslation('settings');
  const form = useRecordForm({
    recordType: profileType,
    record: profile,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t('profile.title')} form={form}>
      <TextField
        name="displayName"
        label={t('accounts:fields.displayName')}
        hint={t('profile.hint')}
        kind="name"
      />
      <PhotoField label={t('profile.photo')} maxCount={1} />
    </FormScreen>
  );
};

export const ProfileFormScreen = ({ navigation }) => {
  const user = useCurrentUser();
  return (
    <RecordLoader recordType={profileType} id={user.id}>
      {profile => <ProfileForm profile={profile} navigation={navigation} />}
    </RecordLoader>
  );
};
