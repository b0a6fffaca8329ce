import { createContext, useContext, useEffect, useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { ScrollAreaContext } from '../layout/ScrollArea.js';
import { findFieldView, listErrors } from './formErrors.js';

/** A Map from field name to mounted view. */
export const FieldViewsContext = createContext(null);

/** Binds the fields inside it to `form`, and scrolls to the first error after a failure. */
export const Form = ({ form, children }) => {
  const scrollArea = useContext(ScrollAreaContext);
  const { errors } = useFormState({ control: form.control });
  const { fieldViews, failureCount } = form;
  const handledFailureCountRef = useRef(failureCount);

  useEffect(() => {
    const views = listErrors(errors)
      .map(({ path }) => findFieldView(fieldViews, path))
      .filter(Boolean);
    if (views.length > 0 && handledFailureCountRef.current !== failureCount) {
      handledFailureCountRef.current = failureCount;
      scrollArea?.scrollToTopmost(views);
    }
  }, [errors, failureCount, fieldViews, scrollArea]);

  return (
    <FormProvider {...form}>
      <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
    </FormProvider>
  );
};
