import { activeHorsesSchema } from '@hoofspoor/shared/plans.js';
import { FREE_HORSE_LIMIT } from '@hoofspoor/shared/tiers.js';
import { useTranslation } from 'react-i18next';
import { HorseAvatar } from '../../components/horses/HorseAvatar.js';
import {
  AppText,
  CheckRow,
  FieldFrame,
  FormScreen,
  ListGroup,
  LoadingState,
  Screen,
  showToast,
  TextButton,
  useFormField,
  useSchemaForm,
} from '../../components/index.js';
import { useOwnedHorses } from '../../hooks/horses/useHorses.js';
import { useSaveActiveHorses } from '../../hooks/plans/usePlans.js';
import { describeHorse } from '../../utils/horseDetails.js';

const ActiveHorsesField = ({ name, horses }) => {
  const { t } = useTranslation('plans');
  const { value: horseIds, onChange } = useFormField(name);
  return (
    <FieldFrame
      name={name}
      label={t('activeHorses.selected', {
        value: horseIds.length,
        total: FREE_HORSE_LIMIT,
      })}
    >
      <ListGroup>
        {horses.map(horse => {
          const isChecked = horseIds.includes(horse.id);
          return (
            <CheckRow
              key={horse.id}
              leading={<HorseAvatar horse={horse} />}
              title={horse.name}
              subtitle={describeHorse(horse)}
              isChecked={isChecked}
              // At the limit, a new choice replaces the earliest one.
              onChange={() =>
                onChange(
                  isChecked
                    ? horseIds.filter(id => id !== horse.id)
                    : [...horseIds, horse.id].slice(-FREE_HORSE_LIMIT),
                )
              }
            />
          );
        })}
      </ListGroup>
    </FieldFrame>
  );
};

const ActiveHorsesForm = ({ horses, navigation }) => {
  const { t } = useTranslation('plans');
  const saveActiveHorses = useSaveActiveHorses();
  const form = useSchemaForm({
    schema: activeHorsesSchema,
    defaultValues: {
      horseIds: horses
        .filter(horse => !horse.isReadOnly)
        .slice(0, FREE_HORSE_LIMIT)
        .map(horse => horse.id),
    },
    async onSubmit({ horseIds }) {
      await saveActiveHorses(horseIds);
      showToast(t('labels.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('activeHorses.title')}
      form={form}
      footer={
        <TextButton
          label={t('activeHorses.keepAll')}
          onPress={() =>
            navigation.replace('Paywall', { feature: 'unlimitedHorses' })
          }
        />
      }
    >
      <AppText tone="secondary">{t('activeHorses.message')}</AppText>
      <ActiveHorsesField name="horseIds" horses={horses} />
    </FormScreen>
  );
};

export const ActiveHorsesScreen = ({ navigation }) => {
  const { ownedHorses, isLoading } = useOwnedHorses();
  return isLoading ? (
    <Screen>
      <LoadingState />
    </Screen>
  ) : (
    <ActiveHorsesForm horses={ownedHorses} navigation={navigation} />
  );
};
