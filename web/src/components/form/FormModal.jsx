import { Button, Group, Modal } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { useHistoryGuard } from '../../hooks/useHistoryGuard';
import { Form } from './Form';
import classes from './FormModal.module.css';

/** A form in a dialog, open while mounted. It asks before it discards input. */
export function FormModal({
  title,
  submission,
  submitLabel,
  cancelLabel,
  discardMessage,
  size = 'lg',
  onClose,
  children,
}) {
  const { t } = useLocale();
  const requestConfirmation = useConfirmation();
  const { isDirty } = useFormState({ control: submission.form.control });
  const [isConfirming, setIsConfirming] = useState(false);

  useFocusRestore();
  useHistoryGuard(isDirty, confirmDiscarding, onClose);
  useWindowEvent('beforeunload', (event) => isDirty && event.preventDefault());

  async function confirmDiscarding() {
    setIsConfirming(true);
    const isConfirmed = await requestConfirmation({
      title: t('form.discardTitle'),
      message: discardMessage ?? t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    });
    setIsConfirming(false);
    return isConfirmed;
  }

  async function closeAfterConfirmation() {
    if (!isDirty || (await confirmDiscarding())) onClose();
  }

  const actions = (
    <Group justify="flex-end" gap="sm" className={classes.actions}>
      <Button variant="default" onClick={closeAfterConfirmation}>
        {cancelLabel ?? t('actions.cancel')}
      </Button>
      <Button type="submit" loading={submission.isSubmitting}>
        {submitLabel}
      </Button>
    </Group>
  );

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={closeAfterConfirmation}
      closeOnEscape={!isConfirming && !submission.isSubmitting}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <Form submission={submission} actions={actions}>
        {children}
      </Form>
    </Modal>
  );
}
