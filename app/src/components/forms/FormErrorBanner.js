import { useFormState } from 'react-hook-form';
import { translateError } from '../../i18n/i18n.js';
import { Banner } from '../feedback/Banner.js';
import { findFieldView, listErrors } from './formErrors.js';

/** Shows the first error that no mounted field displays. */
export const FormErrorBanner = ({ form }) => {
  const { errors } = useFormState({ control: form.control });
  const error = listErrors(errors).find(
    ({ path }) => !findFieldView(form.fieldViews, path),
  );
  return error ? (
    <Banner tone="danger" message={translateError(error.code)} />
  ) : null;
};
