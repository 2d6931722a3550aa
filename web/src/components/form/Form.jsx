import { Stack } from '@mantine/core';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FormProvider } from 'react-hook-form';
import { Notice } from '../Notice';

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Gives the fields inside it the form of `submission` (from useFormSubmit), and shows why a save failed. */
export function Form({ submission: { form, submitForm, submitError }, actions, children }) {
  const { t } = useLocale();

  function handleSubmit(event) {
    event.preventDefault();
    // React passes the event up to a form whose dialog has opened this one.
    event.stopPropagation();
    submitForm();
  }

  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate gap="lg" onSubmit={handleSubmit}>
        {children}
        {submitError && <Notice ref={scrollIntoView} tone="danger" message={describeError(t, submitError)} />}
        {actions}
      </Stack>
    </FormProvider>
  );
}
