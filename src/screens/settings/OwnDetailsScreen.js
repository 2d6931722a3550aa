import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateAccount } from '@redlane/common/queries/account';
import { createOwnDetailsFormSchema, getOwnDetailsFormValues } from '@redlane/common/schemas/auth';
import User from 'lucide-react-native/icons/user';
import { FormScreen } from '../../components/form/FormScreen';
import { PhoneField } from '../../components/form/PhoneField';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function OwnDetailsScreen({ navigation }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const { session } = useRuntime();
  const { showSuccess } = useToast();
  const updateMutation = useUpdateAccount();
  const schemaForm = useSchemaForm(createOwnDetailsFormSchema, getOwnDetailsFormValues(user));
  const submission = useFormSubmit(schemaForm, async (values) => {
    await updateMutation.mutateAsync(values);
    await session.refreshAccount();
    showSuccess(t('settings.ownDetailsSaved'));
    navigation.goBack();
  });

  return (
    <FormScreen submission={submission} submitLabel={t('actions.save')}>
      <TextField
        name="displayName"
        label={t('user.displayName')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField hint={t('settings.phoneHint')} autoComplete="tel" />
    </FormScreen>
  );
}
