import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useEntrySuggestions,
  useHealthForm,
  useReplacedDueDates,
} from '../../hooks/health/useHealthForm.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDate } from '../../utils/format.js';
import { HorseField } from '../horses/HorseField.js';
import { AppText, FormScreen, showToast } from '../index.js';
import { HealthFields } from './HealthFields.js';

/** `horses` are the options; the other props are initial values. */
export const NewHealthForm = ({
  horses,
  horseIds = [],
  kind = null,
  disease = null,
  product,
  practitioner,
}) => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const initialHorses = horses.filter(
    horse => horses.length === 1 || horseIds.includes(horse.id),
  );
  const form = useHealthForm({
    defaultValues: {
      horseIds: initialHorses.map(horse => horse.id),
      kind,
      disease,
      dose: null,
      date: useToday(),
      nextDue: null,
      product,
      practitioner,
      photoKeys: [],
    },
    onSaved(horseCount) {
      showToast(t('form.saved', { count: horseCount }));
      navigation.goBack();
    },
  });
  useEntrySuggestions(form);
  const replacedDueDates = useReplacedDueDates(form);

  return (
    <FormScreen
      title={t('form.title')}
      form={form}
      footer={
        replacedDueDates.length > 0 ? (
          <AppText variant="caption" tone="secondary" isCentered>
            {t('form.replacesReminder', {
              count: replacedDueDates.length,
              date: formatDate(replacedDueDates[0]),
            })}
          </AppText>
        ) : null
      }
    >
      <HorseField
        name="horseIds"
        horses={horses}
        label={t('fields.horses')}
        hint={horses.length > 1 ? t('form.horsesHint') : undefined}
        isMultiple
      />
      <HealthFields form={form} />
    </FormScreen>
  );
};
