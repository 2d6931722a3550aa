import { useNavigation } from '@react-navigation/native';
import { useRecordForm } from '@redlane/common/forms/useRecordForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useClient, useCreateClient, useUpdateClient } from '@redlane/common/queries/clients';
import { createClientFormSchema, getClientFormValues } from '@redlane/common/schemas/clients';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { QueryState } from '../../components/QueryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonFields } from '../../components/Skeleton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

function confirmDeactivation(t, dialogs, { name, userCount }) {
  const consequences = [
    userCount > 0 && t('clientForm.signedOutUsers', { count: userCount }),
    t('clientForm.deactivateMessage'),
  ];
  return dialogs.requestConfirmation({
    title: t('clientForm.deactivateTitle', { name }),
    message: consequences.filter(Boolean).join(' '),
    confirmLabel: t('clientForm.deactivate'),
    cancelLabel: t('actions.cancel'),
    isDestructive: true,
  });
}

function ClientForm({ client }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const { showSuccess } = useToast();
  const createMutation = useCreateClient();
  const updateMutation = useUpdateClient(client?.id);
  const schemaForm = useRecordForm(createClientFormSchema, getClientFormValues, client);
  const submission = useFormSubmit(schemaForm, async (values) => {
    const isDeactivation = client?.active && !values.active;
    if (isDeactivation && !(await confirmDeactivation(t, dialogs, client))) return;

    const { name } = await (client ? updateMutation : createMutation).mutateAsync(values);
    showSuccess(t(client ? 'clientForm.saved' : 'clientForm.added', { name }));
    navigation.goBack();
  });

  return (
    <FormScreen submission={submission} submitLabel={t(client ? 'actions.save' : 'clients.add')}>
      <ScreenHeader title={t(client ? 'clientForm.editTitle' : 'clientForm.newTitle')} />
      <TextField name="name" label={t('clientForm.name')} autoCapitalize="words" autoCorrect={false} />
      <TextField
        name="contactLabel"
        label={t('clientForm.contactLabel')}
        placeholder={t('clientForm.contactPlaceholder')}
        isOptional
        autoCorrect={false}
      />
      {client && (
        <SwitchField
          name="active"
          label={t('clientForm.active')}
          description={t('clientForm.activeDescription')}
        />
      )}
    </FormScreen>
  );
}

function ExistingClientForm({ clientId }) {
  return (
    <QueryState query={useClient(clientId)} skeleton={<SkeletonFields />}>
      {(client) => <ClientForm client={client} />}
    </QueryState>
  );
}

/** Edits `route.params.clientId`, or adds a client without it. */
export function ClientFormScreen({ route }) {
  const clientId = route.params?.clientId;
  return clientId ? <ExistingClientForm clientId={clientId} /> : <ClientForm />;
}
