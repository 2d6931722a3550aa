import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateWebhook, useUpdateWebhook } from '@redlane/common/queries/webhooks';
import { createWebhookFormSchema, getWebhookFormValues } from '@redlane/common/schemas/integrations';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { FieldRow, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { EventTypesField } from './EventTypesField';
import { SecretModal } from './SecretModal';
import { getWebhookUrl } from './webhookFormat';

/** Edits `webhook`, or creates one without it. */
export function WebhookFormModal({ webhook, onSaved, onClose }) {
  const { t } = useLocale();
  const createMutation = useCreateWebhook();
  const updateMutation = useUpdateWebhook(webhook?.id);
  const schemaForm = useSchemaForm(createWebhookFormSchema, getWebhookFormValues(webhook));
  const saveMutation = webhook ? updateMutation : createMutation;
  const submission = useFormSubmit(schemaForm, (values) => saveMutation.mutateAsync(values).then(onSaved));

  return (
    <FormModal
      size={860}
      title={t(webhook ? 'webhooks.editTitle' : 'webhooks.add')}
      submission={submission}
      submitLabel={t(webhook ? 'actions.save' : 'webhooks.create')}
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          name="url"
          type="url"
          label={t('webhooks.url')}
          description={t('webhooks.urlHint')}
          placeholder="https://example.com/redlane"
          autoComplete="off"
          data-autofocus
        />
        <TextField
          name="description"
          isOptional
          label={t('webhooks.name')}
          placeholder={t('webhooks.namePlaceholder')}
          autoComplete="off"
        />
      </FieldRow>
      <EventTypesField />
    </FormModal>
  );
}

/** The form, then the new webhook's secret, then its page. */
export function WebhookCreation({ onClose }) {
  const { t } = useLocale();
  const navigate = useNavigate();
  const [webhook, setWebhook] = useState(null);
  if (!webhook) return <WebhookFormModal onSaved={setWebhook} onClose={onClose} />;

  return (
    <SecretModal
      title={t('webhooks.createdTitle')}
      label={t('webhooks.secret')}
      secret={webhook.secret}
      hint={t('webhooks.secretHint')}
      onClose={() => navigate(getWebhookUrl(webhook))}
    />
  );
}
