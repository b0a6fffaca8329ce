import { rideDetailsSchema } from '@hoofspoor/shared/rides.js';
import { FormScreen, useSchemaForm } from '../index.js';
import { RideFields, getRideDetailDefaults } from './RideFields.js';

/** The form for a ride or draft whose figures come from its track. */
export const RideDetailsForm = ({ ride, onSubmit, ...screenProps }) => {
  const form = useSchemaForm({
    schema: rideDetailsSchema,
    defaultValues: getRideDetailDefaults(ride),
    onSubmit,
  });
  return (
    <FormScreen form={form} {...screenProps}>
      <RideFields />
    </FormScreen>
  );
};
