import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useUserForm } from '@redlane/common/forms/useUserForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FieldRow, SegmentedField, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { useToast } from '../../hooks/useToast';
import { AccessFields } from './AccessFields';

/** Edits `user`, or invites someone without it. `onSaved` gets the server's copy. */
export function UserFormModal({ user, onSaved, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useUserForm(user, {
    showSuccess,
    onSaved(savedUser) {
      onClose();
      onSaved(savedUser);
    },
  });
  const submission = useFormSubmit(schemaForm, saveValues);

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
