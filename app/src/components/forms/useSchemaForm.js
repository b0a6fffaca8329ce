import { zodResolver } from '@hookform/resolvers/zod';
import { useReducer, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useErrorReporter } from '../feedback/useErrorReporter.js';

/**
 * Returns react-hook-form's methods, validated by the zod `schema`, with
 * `submit` and `validateFields`. `onSubmit` receives the schema's output and
 * may throw an error with `fields` ({path: code}) or a `code`.
 */
export const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  const reportUnexpectedError = useErrorReporter();
  const [fieldViews] = useState(() => new Map());
  const [failureCount, countFailure] = useReducer(count => count + 1, 0);
  const isCommittingRef = useRef(false);

  /** Runs a save or a delete, during which leaving the form needs no confirmation. */
  const runCommit = async commit => {
    isCommittingRef.current = true;
    try {
      await commit();
    } finally {
      isCommittingRef.current = false;
    }
  };

  const showSubmitError = error => {
    const fieldErrors = Object.entries(error?.fields ?? {});
    fieldErrors.forEach(([path, code]) =>
      form.setError(path || 'root.submit', { message: code }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root.submit', {
        message: String(error?.code ?? 'unknown'),
      });
    }
    countFailure();
  };

  const submitValues = async values => {
    if (isCommittingRef.current) {
      return;
    }
    try {
      await runCommit(() => onSubmit(values));
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      reportUnexpectedError(error);
      showSubmitError(error);
    }
  };

  const validateFields = async names => {
    const isValid = await form.trigger(names);
    if (!isValid) {
      countFailure();
    }
    return isValid;
  };

  return {
    ...form,
    submit: () => form.handleSubmit(submitValues, () => countFailure())(),
    validateFields,
    runCommit,
    isCommitting: () => isCommittingRef.current,
    fieldViews,
    failureCount,
  };
};
