import { useEffect, useRef } from 'react';

/** Keeps the field `name`, initially null, at `suggestion` until the user changes it. */
export const useSuggestedValue = (
  { getValues, setValue },
  name,
  suggestion,
) => {
  const appliedValueRef = useRef(null);
  useEffect(() => {
    if (getValues(name) === appliedValueRef.current) {
      setValue(name, suggestion, { shouldValidate: suggestion !== null });
      appliedValueRef.current = suggestion;
    }
  }, [getValues, setValue, name, suggestion]);
};
