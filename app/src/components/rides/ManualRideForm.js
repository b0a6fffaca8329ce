import { toLocalDate, toLocalTime } from '@hoofspoor/shared/dates.js';
import { manualRideFormSchema } from '@hoofspoor/shared/rides.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import {
  DateField,
  FieldRow,
  FormScreen,
  NumberField,
  TimeField,
  useSchemaForm,
} from '../index.js';
import { RideFields, getRideDetailDefaults } from './RideFields.js';

/** `ride` holds the initial values, of which only `startedAt` is required. */
export const ManualRideForm = ({ ride, onSubmit, ...screenProps }) => {
  const { t } = useTranslation('rides');
  const today = useToday();
  const form = useSchemaForm({
    schema: manualRideFormSchema,
    defaultValues: {
      ...getRideDetailDefaults(ride),
      date: toLocalDate(ride.startedAt),
      time: toLocalTime(ride.startedAt),
      durationMin: ride.durationS ? ride.durationS / 60 : null,
      distanceKm: ride.distanceM ? ride.distanceM / 1000 : null,
    },
    onSubmit,
  });

  return (
    <FormScreen form={form} {...screenProps}>
      <RideFields>
        <FieldRow>
          <DateField name="date" label={t('labels.date')} maximumDate={today} />
          <TimeField name="time" label={t('form.startTime')} />
        </FieldRow>
        <FieldRow>
          <NumberField
            name="durationMin"
            label={t('form.duration')}
            unit={t('units.min')}
            isInteger
          />
          <NumberField
            name="distanceKm"
            label={t('figures.distance')}
            unit={t('units.km')}
            isOptional
          />
        </FieldRow>
      </RideFields>
    </FormScreen>
  );
};
