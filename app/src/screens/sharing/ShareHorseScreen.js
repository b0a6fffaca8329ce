import { horseType } from '@hoofspoor/shared/horses.js';
import {
  buildShareFormSchema,
  horseShareType,
} from '@hoofspoor/shared/horseShares.js';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  TextField,
  useSchemaForm,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { RoleField } from '../../components/sharing/RoleField.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import {
  buildInvitationFields,
  useHorseTeam,
  useInvitedEmails,
} from '../../hooks/horses/useHorseTeam.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';

const ShareHorseForm = ({ horse, navigation }) => {
  const { t } = useTranslation('sharing');
  const user = useCurrentUser();
  const { createRecord } = useRecordActions(horseShareType);
  const invitedEmails = useInvitedEmails();
  const teamEmails = useHorseTeam(horse.id).shares.map(share => share.email);
  const form = useSchemaForm({
    schema: buildShareFormSchema(user, teamEmails),
    defaultValues: { horseId: horse.id, email: '', role: 'rider' },
    async onSubmit(values) {
      await createRecord(values, { localFields: buildInvitationFields(horse) });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('invite.title')}
      subtitle={t('invite.subtitle', { horseName: horse.name })}
      form={form}
      submitLabel={t('invite.submit')}
    >
      <TextField
        name="email"
        kind="email"
        autoComplete="off"
        label={t('fields.email')}
        hint={t('invite.emailHint')}
        suggestions={invitedEmails.filter(email => !teamEmails.includes(email))}
      />
      <RoleField />
    </FormScreen>
  );
};

export const ShareHorseScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params.horseId}>
    {horse => <ShareHorseForm horse={horse} navigation={navigation} />}
  </RecordLoader>
);
