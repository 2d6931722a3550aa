import { useFormSubmit as useSharedFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { Keyboard } from 'react-native';

/** The shared hook, which on the phone also closes the keyboard once the values are valid. */
export function useFormSubmit(schemaForm, saveValues) {
  return useSharedFormSubmit(schemaForm, (values) => {
    Keyboard.dismiss();
    return saveValues(values);
  });
}
