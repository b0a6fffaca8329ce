import {
  getOwnerFields,
  HORSE_SEXES,
  horseType,
} from '@hoofspoor/shared/horses.js';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  NumberField,
  Section,
  SegmentedField,
  TextField,
} from '../../components/index.js';
import { PhotoField } from '../../components/photos/PhotoField.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useRecordForm } from '../../hooks/data/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';

const HorseForm = ({ horse, navigation }) => {
  const { t } = useTranslation('horses');
  const user = useCurrentUser();
  const today = useToday();
  const form = useRecordForm({
    recordType: horseType,
    record: horse,
    defaultValues: { photoKeys: [] },
    getLocalFields: () => (horse ? {} : getOwnerFields(user)),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t(horse ? 'edit' : 'add')} form={form}>
      <TextField
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SegmentedField
        name="sex"
        label={t('fields.sex')}
        options={HORSE_SEXES.map(sex => ({
          value: sex,
          label: t(`sexes.${sex}`),
        }))}
      />
      <PhotoField />
      <TextField
        name="breed"
        label={t('fields.breed')}
        suggestions={t('breedSuggestions', { returnObjects: true })}
        isOptional
      />
      <TextField
        name="colour"
        label={t('fields.colour')}
        suggestions={t('colourSuggestions', { returnObjects: true })}
        isOptional
      />
      <DateField
        name="birthDate"
        label={t('fields.birthDate')}
        maximumDate={today}
        isOptional
      />
      <NumberField
        name="heightHands"
        label={t('fields.heightHands')}
        hint={t('heightHint')}
        unit={t('units.hh')}
        isOptional
      />
      <TextField
        name="notes"
        label={t('fields.notes')}
        isMultiline
        isOptional
      />
      <Section title={t('pedigree')}>
        <TextField
          name="sire"
          label={t('fields.sire')}
          autoCapitalize="words"
          isOptional
        />
        <TextField
          name="dam"
          label={t('fields.dam')}
          autoCapitalize="words"
          isOptional
        />
      </Section>
      <Section title={t('identification')}>
        <TextField
          name="passportNumber"
          label={t('fields.passportNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
        <TextField
          name="microchipNumber"
          label={t('fields.microchipNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </Section>
    </FormScreen>
  );
};

export const HorseFormScreen = ({ navigation, route }) => (
  <RecordLoader recordType={horseType} id={route.params?.horseId}>
    {horse => <HorseForm horse={horse} navigation={navigation} />}
  </RecordLoader>
);
