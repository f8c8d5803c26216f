import { useState } from 'react';

/** Holds a form's values. changedFields has only those that differ from the first initialValues. */
export function useFormValues(initialValues) {
  const [originalValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const changes = Object.entries(values).filter(
    ([name, value]) => value !== originalValues[name],
  );

  return {
    values,
    changedFields: Object.fromEntries(changes),
    hasChanges: changes.length > 0,
    setFields: fields =>
      setValues(currentValues => ({ ...currentValues, ...fields })),
  };
}
