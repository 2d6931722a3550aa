import { Anchor, Button, Stack, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link } from 'react-router';
import { TextField } from '../../components/form/textFields';
import { Form } from '../../components/form/Form';

/** A form with one wide button, and `links` to the neighbouring pages under it. */
export function AuthForm({ submission, submitLabel, links, children }) {
  const actions = (
    <>
      <Button type="submit" size="md" loading={submission.isSubmitting}>
        {submitLabel}
      </Button>
      <Stack gap="sm" ta="center">
        {links}
      </Stack>
    </>
  );

  return (
    <Form submission={submission} actions={actions}>
      {children}
    </Form>
  );
}

export function AuthLink({ prompt, to, children }) {
  return (
    <Text size="md" ta="center" c="var(--color-text-secondary)">
      {prompt}{' '}
      <Anchor component={Link} to={to} size="md">
        {children}
      </Anchor>
    </Text>
  );
}

export function SignInLink() {
  const { t } = useLocale();
  return <AuthLink to="/sign-in">{t('consoleAuth.backToSignIn')}</AuthLink>;
}

export function OwnEmailField(props) {
  const { t } = useLocale();
  return (
    <TextField
      name="email"
      type="email"
      size="md"
      label={t('signIn.email')}
      autoComplete="username"
      {...props}
    />
  );
}
