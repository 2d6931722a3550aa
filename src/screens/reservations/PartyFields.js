import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { usePeople } from '@redlane/common/queries/users';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useAccount } from '../../hooks/useAccount';
import {
  buildPersonOption,
  useCanChooseClient,
  useClientChoices,
  usePersonChoices,
} from '../../hooks/useChoices';

/** The option of the reservation's requester, whom the picker's first page may lack. It gains `client` once loaded. */
function useRequesterOption(reservation, isEnabled) {
  const requester = reservation?.requester;
  const people = usePeople({ q: requester?.displayName }, { enabled: isEnabled && Boolean(requester) }).data;
  return requester && buildPersonOption(people?.find(({ id }) => id === requester.id) ?? requester);
}

function RequesterField({ knownRequester, onSelect }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const firstOptions = [{ value: user.id, label: t('reservationForm.myself') }, knownRequester].filter(
    Boolean,
  );
  const choices = usePersonChoices({ active: true }, firstOptions);
  return (
    <SelectField
      name="requesterId"
      label={t('reservation.fields.requesterId')}
      onSelect={onSelect}
      {...choices}
    />
  );
}

/** `fixedClient` is the option of the requester's own client, which the server would set anyway. */
function ClientField({ reservation, fixedClient }) {
  const { t } = useLocale();
  const knownClient = reservation?.clientId && { value: reservation.clientId, label: reservation.clientName };
  const firstOptions = [
    { value: null, label: t('reservationForm.noClient') },
    fixedClient,
    knownClient,
  ].filter(Boolean);
  const choices = useClientChoices({ active: true }, firstOptions);

  return (
    <SelectField
      name="clientId"
      label={t('reservation.fields.clientId')}
      hint={fixedClient && t('reservationForm.clientOfRequester')}
      isDisabled={Boolean(fixedClient)}
      {...choices}
    />
  );
}

/** "Booked for" and "Client", for the users who may choose them. `reservation` gave the form its values. */
export function PartyFields({ reservation }) {
  const { setValue } = useFormContext();
  const canBookForOthers = useAccount().hasPrivilege('reservations.assign');
  const canChooseClient = useCanChooseClient();
  const knownRequester = useRequesterOption(reservation, canBookForOthers && canChooseClient);
  const [chosenRequester, setChosenRequester] = useState(null);
  const fixedClient = (chosenRequester ?? knownRequester)?.client;
  if (!canBookForOthers && !canChooseClient) return null;

  function selectRequester(option) {
    if (option.client || fixedClient)
      setValue('clientId', option.client?.value ?? null, { shouldValidate: true });
    setChosenRequester(option);
  }

  return (
    <FieldRow>
      {canBookForOthers && <RequesterField knownRequester={knownRequester} onSelect={selectRequester} />}
      {canChooseClient && <ClientField reservation={reservation} fixedClient={fixedClient} />}
    </FieldRow>
  );
}
