import { useOwnDetailsForm } from '@redlane/common/forms/useOwnDetailsForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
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
  const { refreshAccount } = useRuntime().session;
  const { schemaForm, saveValues } = useOwnDetailsForm(user, {
    ...useToast(),
    refreshAccount,
    onClose: navigation.goBack,
  });
  const submission = useFormSubmit(schemaForm, saveValues);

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
