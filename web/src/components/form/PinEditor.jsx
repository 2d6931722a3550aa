import { Button, Group, Stack, TextInput } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { formatCoordinates } from '@redlane/common/format/coordinates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { PinMap } from '../map/PinMap';

/** Moves and names an AddressField's `value`. A pin without a name is labelled with its coordinates. */
export function PinEditor({ value, kind, onChange, onClose }) {
  const { t } = useLocale();
  const [name, setName] = useState(value && value.label !== formatCoordinates(value) ? value.label : '');

  function changeAddress(newName, point) {
    setName(newName);
    if (point)
      onChange({ label: newName.trim() || formatCoordinates(point), lat: point.lat, lng: point.lng });
  }

  function closeOnEnter(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onClose();
  }

  return (
    <Stack gap="sm" p="md" bdrs={12} bd="1px solid var(--color-border)">
      <PinMap value={value} kind={kind} onChange={(point) => changeAddress(name, point)} />
      <Group gap="sm" align="flex-end" wrap="nowrap">
        <TextInput
          flex={1}
          autoFocus={Boolean(value)}
          label={t('addressPicker.label')}
          placeholder={t('addressPicker.labelPlaceholder')}
          maxLength={LIMITS.maxNameLength}
          value={name}
          onChange={({ target }) => changeAddress(target.value, value)}
          onKeyDown={closeOnEnter}
        />
        <Button variant="default" disabled={!value} onClick={onClose}>
          {t('addressPicker.confirm')}
        </Button>
      </Group>
    </Stack>
  );
}
