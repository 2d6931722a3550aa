import { signIn } from '@redlane/common/api/auth';
import { describeError } from '@redlane/common/format/errors';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createSignInFormSchema } from '@redlane/common/schemas/auth';
import { radii, spacing } from '@redlane/common/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { FormScrollView } from '../../components/form/FormScrollView';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitError } from '../../components/form/SubmitError';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';
import { createStyles } from '../../theme/ThemeProvider';
import { NewcomerLinks } from './NewcomerLinks';
import { SignInHero } from './SignInHero';

export function SignInScreen({ navigation }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { apiClient, session, sessionStore } = useRuntime();
  const isOffline = useIsOffline();
  const endReason = useStore(sessionStore, (state) => state.endReason);
  const schemaForm = useSchemaForm(createSignInFormSchema, { email: '', password: '' });
  const submission = useFormSubmit(schemaForm, async (credentials) => {
    const { token } = await signIn(apiClient, credentials);
    await session.start(token);
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FormScrollView form={schemaForm.form} contentStyle={styles.content}>
        <SignInHero />
        <View style={[styles.card, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.heading}>
            <Text role="heading" variant="display">
              {t('signIn.title')}
            </Text>
            <Text variant="control" color="textSecondary">
              {t('signIn.subtitle')}
            </Text>
          </View>
          {endReason && !submission.submitError && <Notice message={describeError(t, { code: endReason })} />}
          {isOffline && !submission.submitError && (
            <Notice icon={CloudOff} message={t('errors.network_error')} />
          )}
          <EmailField
            name="email"
            label={t('signIn.email')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => schemaForm.form.setFocus('password')}
          />
          <PasswordField
            name="password"
            label={t('signIn.password')}
            enterKeyHint="go"
            onSubmitEditing={submission.submitForm}
          />
          <Button
            variant="link"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: schemaForm.form.getValues('email') })
            }
            style={styles.forgotPassword}
          />
          <SubmitError submission={submission} />
          <Button
            label={t('signIn.submit')}
            onPress={submission.submitForm}
            isBusy={submission.isSubmitting}
          />
          <NewcomerLinks />
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { gap: 0, padding: 0 },
  card: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
  heading: { gap: spacing.xs },
}));
