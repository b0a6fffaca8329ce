import { useController, useFormContext } from 'react-hook-form';

export const useFormField = name => {
  const { trigger } = useFormContext();
  const { field, fieldState, formState } = useController({ name });
  const { invalid: isInvalid } = fieldState;
  const { isSubmitted } = formState;

  const onChange = value => {
    field.onChange(value);
    // react-hook-form revalidates only after a submit, which a stepped form has not had yet.
    if (isInvalid && !isSubmitted) {
      trigger(name);
    }
  };

  return {
    value: field.value,
    onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    isInvalid,
  };
};
