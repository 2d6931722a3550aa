import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateClient, useUpdateClient } from '@redlane/common/queries/clients';
import { createClientFormSchema, getClientFormValues } from '@redlane/common/schemas/clients';
import { TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { useToast } from '../../hooks/useToast';

/** Edits `client`, or adds a client without it. The panel's own button changes `active`. */
export function ClientFormModal({ client, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const createMutation = useCreateClient();
  const updateMutation = useUpdateClient(client?.id);
  const schemaForm = useSchemaForm(createClientFormSchema, getClientFormValues(client));
  const submission = useFormSubmit(schemaForm, async ({ name, contactLabel }) => {
    await (client ? updateMutation : createMutation).mutateAsync({ name, contactLabel });
    showSuccess(t(client ? 'clientForm.saved' : 'clientForm.added', { name }));
    onClose();
  });

  return (
    <FormModal
      size="md"
      title={t(client ? 'clientForm.editTitle' : 'clientForm.newTitle')}
      submission={submission}
      submitLabel={t(client ? 'actions.save' : 'clients.add')}
      onClose={onClose}
    >
      <TextField name="name" label={t('clientForm.name')} autoComplete="off" data-autofocus />
      <TextField
        name="contactLabel"
        label={t('clientForm.contactLabel')}
        placeholder={t('clientForm.contactPlaceholder')}
        autoComplete="off"
        isOptional
      />
    </FormModal>
  );
}
