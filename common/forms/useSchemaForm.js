import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeFieldError } from '../format/errors';
import { useLocale } from '../locales/LocaleProvider';

/**
 * react-hook-form with a schema from `schemas/`, plus `showFieldErrors`.
 *
 * @param {(t: Function) => import('zod').ZodType} createSchema
 */
export function useSchemaForm(createSchema, defaultValues) {
  const { t } = useLocale();
  const form = useForm({ resolver: zodResolver(createSchema(t)), defaultValues });

  /** Puts the server's field errors under their fields. Returns false when the form has none of these fields. */
  function showFieldErrors(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(([name]) => name in defaultValues);
    for (const [name, code] of fieldErrors) form.setError(name, { message: describeFieldError(t, code) });
    if (fieldErrors.length === 0) return false;
    form.setFocus(fieldErrors[0][0]);
    return true;
  }

  return { form, showFieldErrors };
}
