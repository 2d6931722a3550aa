import { Stack, Text } from '@mantine/core';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateApiKey } from '@redlane/common/queries/apiKeys';
import { createApiKeyFormSchema } from '@redlane/common/schemas/integrations';
import { useState } from 'react';
import { TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { ProfileSelect } from '../../components/form/ProfileSelect';
import { RecordField } from '../../components/form/RecordSelect';
import classes from './integrations.module.css';
import { SecretModal } from './SecretModal';

function ApiKeyFormModal({ onCreated, onClose }) {
  const { t } = useLocale();
  const createMutation = useCreateApiKey();
  const schemaForm = useSchemaForm(createApiKeyFormSchema, { name: '', profileId: null });
  const submission = useFormSubmit(schemaForm, (values) =>
    createMutation.mutateAsync(values).then(onCreated),
  );

  return (
    <FormModal
      size="md"
      title={t('apiKeys.add')}
      submission={submission}
      submitLabel={t('apiKeys.create')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('apiKeys.name')}
        description={t('apiKeys.nameHint')}
        placeholder={t('apiKeys.namePlaceholder')}
        autoComplete="off"
        data-autofocus
      />
      <RecordField
        component={ProfileSelect}
        name="profileId"
        label={t('user.profile')}
        description={t('apiKeys.profileHint')}
        placeholder={t('form.choose')}
      />
    </FormModal>
  );
}

/** The form, then the new key's token. */
export function ApiKeyCreation({ onClose }) {
  const { t } = useLocale();
  const [apiKey, setApiKey] = useState(null);
  if (!apiKey) return <ApiKeyFormModal onCreated={setApiKey} onClose={onClose} />;

  return (
    <SecretModal
      title={t('apiKeys.createdTitle', { name: apiKey.name })}
      label={t('apiKeys.token')}
      secret={apiKey.token}
      hint={t('apiKeys.tokenHint')}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Text fw={500}>{t('apiKeys.example')}</Text>
        <pre className={classes.code}>
          {`curl ${window.location.origin}/api/me \\\n  -H "Authorization: Bearer ${apiKey.token}"`}
        </pre>
      </Stack>
    </SecretModal>
  );
}
