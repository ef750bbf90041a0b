import { useFormikContext } from 'formik';
import { useCallback } from 'react';

/** A stable `onChangeText` for the Form value `name`. */
export function useTextChangeHandler(name: string): (text: string) => void {
  const { setFieldValue } = useFormikContext();
  return useCallback((text) => void setFieldValue(name, text), [setFieldValue, name]);
}
