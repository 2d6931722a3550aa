import { ActionIcon, Group, Stack, Text } from '@mantine/core';
import { describeWindowHint } from '@redlane/common/format/reservationForm';
import { useReservationWindow } from '@redlane/common/forms/useReservationWindow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowUpDown } from 'lucide-react';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AddressField } from '../../../components/form/AddressField';
import { DateTimeField } from '../../../components/form/dateFields';
import { FieldRow } from '../../../components/form/fields';

export function RouteFields() {
  const { t } = useLocale();
  const { setValue, formState } = useFormContext();
  const [pickup, destination] = useWatch({ name: ['pickup', 'destination'] });
  // The fields' key: an open pin editor still holds the name of the address that it had.
  const [swapCount, setSwapCount] = useState(0);

  function swapAddresses() {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('pickup', destination, options);
    setValue('destination', pickup, options);
    setSwapCount(swapCount + 1);
  }

  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <Stack key={swapCount} gap="lg" flex={1} miw={0}>
        <AddressField
          name="pickup"
          kind="pickup"
          label={t('route.pickup')}
          near={destination}
          data-autofocus
        />
        <AddressField name="destination" kind="destination" label={t('route.destination')} near={pickup} />
      </Stack>
      <ActionIcon
        variant="default"
        size={36}
        mt={61}
        aria-label={t('reservationForm.swap')}
        title={t('reservationForm.swap')}
        onClick={swapAddresses}
      >
        <ArrowUpDown size={16} />
      </ActionIcon>
    </Group>
  );
}

/** The start and end, with the travel estimate. `hasChosenEnd` is useReservationWindow's. */
export function WindowFields({ hasChosenEnd }) {
  const locale = useLocale();
  const { t } = locale;
  const reservationWindow = useReservationWindow(useFormContext(), hasChosenEnd);
  const hint = describeWindowHint(
    locale,
    reservationWindow,
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );

  return (
    <Stack gap="xs">
      <FieldRow>
        <DateTimeField
          name="startAt"
          label={t('reservation.fields.startAt')}
          onValueChange={reservationWindow.handleStartSelect}
        />
        <DateTimeField
          name="endAt"
          label={t('reservation.fields.endAt')}
          onValueChange={reservationWindow.handleEndSelect}
        />
      </FieldRow>
      {hint && (
        <Text size="xs" c="dimmed">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
