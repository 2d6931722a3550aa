import { useEffect } from 'react';
import { useSchemaForm } from './useSchemaForm';

/**
 * useSchemaForm for a record that may come from the cache. When the server's copy arrives, the fields that the
 * user has not touched follow it, so that saving does not write old values back.
 */
export function useRecordForm(createSchema, getFormValues, record) {
  const schemaForm = useSchemaForm(createSchema, getFormValues(record));
  const { reset } = schemaForm.form;

  useEffect(() => {
    reset(getFormValues(record), { keepDirtyValues: true, keepErrors: true });
  }, [reset, getFormValues, record]);

  return schemaForm;
}
