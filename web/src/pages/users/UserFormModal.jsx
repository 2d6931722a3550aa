import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateUser, useUpdateUser } from '@redlane/common/queries/users';
import { createUserFormSchema, getUserFormValues } from '@redlane/common/schemas/users';
import { FieldRow, SegmentedField, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { useToast } from '../../hooks/useToast';
import { AccessFields } from './AccessFields';

/** Edits `user`, or invites someone without it. `onSaved` gets the server's copy. */
export function UserFormModal({ user, onSaved, onClose }) {
  const { t, language } = useLocale();
  const { showSuccess } = useToast();
  const createMutation = useCreateUser();
  const updateMutation = useUpdateUser(user?.id);
  const schemaForm = useSchemaForm(createUserFormSchema, {
    ...getUserFormValues(user),
    ...(!user && { language }),
  });
  const submission = useFormSubmit(schemaForm, async (values) => {
    const savedUser = await (user ? updateMutation : createMutation).mutateAsync(values);
    const { displayName: name, email } = savedUser;
    showSuccess(t(user ? 'userForm.saved' : 'userForm.invited', { name, email }));
    onClose();
    onSaved(savedUser);
  });

  // Autofill is off, because it would offer the administrator's own name, address and number.
  return (
    <FormModal
      title={t(user ? 'userForm.editTitle' : 'users.invite')}
      submission={submission}
      submitLabel={t(user ? 'actions.save' : 'userForm.submitInvite')}
      onClose={onClose}
    >
      <TextField name="displayName" label={t('user.displayName')} autoComplete="off" data-autofocus />
      <FieldRow>
        <TextField name="email" type="email" label={t('user.email')} autoComplete="off" />
        <TextField name="phone" type="tel" label={t('user.phone')} autoComplete="off" isOptional />
      </FieldRow>
      <AccessFields user={user} />
      {!user && (
        <SegmentedField
          name="language"
          label={t('userForm.language')}
          options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        />
      )}
    </FormModal>
  );
}
