import {
  MAX_DURATION_MIN,
  MAX_INTERVAL_S,
  MIN_INTERVAL_S,
} from '@hoofspoor/shared/lunge/logs.js';
import {
  calculateReinSeconds,
  countIntervals,
  lungePlanSchema,
  lungeSettingsSchema,
  REINS,
} from '@hoofspoor/shared/lunge/session.js';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { useLungeTimer } from '../../hooks/training/useLungeTimer.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { formatStopwatch } from '../../utils/format.js';
import { HorseField } from '../horses/HorseField.js';
import {
  AppText,
  Card,
  FieldRow,
  FigureRow,
  FormScreen,
  IconButton,
  NumberField,
  SegmentedField,
  useSchemaForm,
} from '../index.js';

const PlanCard = ({ values }) => {
  const { t } = useTranslation('lunge');
  const { data: plan } = lungePlanSchema.safeParse(values);
  return (
    <Card isDark testID="lunge-plan">
      {plan ? (
        <FigureRow
          figures={[
            { label: t('setup.beeps'), value: String(countIntervals(plan)) },
            ...REINS.map(rein => ({
              label: t(`reins.${rein}`),
              value: formatStopwatch(calculateReinSeconds(plan)[rein]),
            })),
          ]}
        />
      ) : null}
      <AppText variant="detail" tone="secondary">
        {t('setup.explanation')}
      </AppText>
    </Card>
  );
};

export const LungeSetupForm = ({ horses, defaultValues, onSettingsChosen }) => {
  const { t } = useTranslation('lunge');
  const navigation = useNavigation();
  const { startTimer } = useLungeTimer();
  const { permission, requestPermission } = useNotificationPermission();
  const form = useSchemaForm({
    schema: lungeSettingsSchema,
    defaultValues,
    async onSubmit(settings) {
      if (permission === 'undetermined') {
        await requestPermission();
      }
      await onSettingsChosen(settings);
      await startTimer(settings);
    },
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('setup.start')}
      shouldConfirmDiscard={false}
      actions={
        <IconButton
          icon={List}
          label={t('logs.title')}
          onPress={() => navigation.navigate('LungeLogs')}
        />
      }
    >
      <HorseField horses={horses} />
      <FieldRow>
        <NumberField
          name="intervalS"
          label={t('interval')}
          unit={t('units.s')}
          hint={t('setup.intervalHint', {
            min: MIN_INTERVAL_S,
            max: MAX_INTERVAL_S,
          })}
          isInteger
          selectTextOnFocus
        />
        <NumberField
          name="totalMin"
          label={t('setup.total')}
          unit={t('units.min')}
          hint={t('setup.totalHint', { max: MAX_DURATION_MIN })}
          selectTextOnFocus
        />
      </FieldRow>
      <SegmentedField
        name="firstRein"
        label={t('setup.firstRein')}
        options={REINS.map(rein => ({
          value: rein,
          label: t(`reins.${rein}`),
        }))}
      />
      <PlanCard values={form.watch()} />
    </FormScreen>
  );
};
