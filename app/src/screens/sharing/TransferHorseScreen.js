import { horseType } from '@hoofspoor/shared/horses.js';
import {
  horseTransferType,
  buildInvitationSchema,
  transferFormSchema,
} from '@hoofspoor/shared/horseShares.js';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Lock from 'lucide-react-native/icons/lock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  FormScreen,
  ListGroup,
  ListRow,
  TextField,
  useSchemaForm,
} from '../../components/index.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { buildInvitationFields } from '../../hooks/horses/useHorseTeam.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';

const EFFECT_ICONS = { buyer: ArrowRightLeft, team: UserMinus, seller: Lock };

const TransferHorseForm = ({ horse, navigation }) => {
  const { t } = useTranslation('sharing');
  const user = useCurrentUser();
  const { createRecord } = useRecordActions(horseTransferType);
  const form = useSchemaForm({
    schema: buildInvitationSchema(transferFormSchema, user),
    defaultValues: { horseId: horse.id, email: '', isConfirmed: false },
    async onSubmit({ horseId, email }) {
      await createRecord(
        { horseId, email },
        { localFields: buildInvitationFields(horse) },
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('transfer.title', { horseName: horse.name })}
      form={form}
      submitLabel={t('transfer.submit')}
    >
      <TextField
        name="email"
        kind="email"
        autoComplete="off"
        label={t('fields.buyerEmail')}
        hint={t('invite.emailHint')}
      />
      <ListGroup title={t('transfer.effectsTitle')}>
        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`transfer.effects.${effect}.title`)}
            subtitle={t(`transfer.effects.${effect}.message`)}
          />
        ))}
      </ListGroup>
      <CheckboxField name="isConfirmed" label={t('transfer.confirmation')} />
    </FormScreen>
  );
};

export const TransferHorseScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params.horseId}>
    {horse => <TransferHorseForm horse={horse} navigation={navigation} />}
  </RecordLoader>
);
