import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, Copy, EyeOff } from 'lucide-react';
import { Notice } from '../../components/Notice';
import { useFocusRestore } from '../../hooks/useFocusRestore';

/** Shows a secret for the only time, so neither Escape nor a click outside closes it. */
export function SecretModal({ title, label, secret, hint, onClose, children }) {
  const { t } = useLocale();
  const clipboard = useClipboard();
  useFocusRestore();

  return (
    <Modal
      opened
      size={680}
      title={title}
      withCloseButton={false}
      closeOnEscape={false}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Notice icon={EyeOff} message={t('integrations.shownOnce')} />
        <Stack gap="xs">
          <Group gap="sm" align="flex-end" wrap="nowrap">
            <TextInput
              readOnly
              flex={1}
              label={label}
              value={secret}
              styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
              onFocus={({ target }) => target.select()}
            />
            <Button
              data-autofocus
              variant="default"
              aria-live="polite"
              leftSection={clipboard.copied ? <Check size={16} /> : <Copy size={16} />}
              onClick={() => clipboard.copy(secret)}
            >
              {t(clipboard.copied ? 'integrations.copied' : 'integrations.copy')}
            </Button>
          </Group>
          <Text size="xs" c="dimmed">
            {hint}
          </Text>
        </Stack>
        {clipboard.error && <Notice tone="danger" message={t('integrations.copyFailed')} />}
        {children}
        <Button ml="auto" onClick={onClose}>
          {t('actions.done')}
        </Button>
      </Stack>
    </Modal>
  );
}
