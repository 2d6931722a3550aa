import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { useAccount } from '../../hooks/useAccount';
import { useCanChooseClient, useClientChoices, usePersonChoices } from './partyChoices';

function RequesterField({ reservation, onSelect }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const choices = usePersonChoices({ active: true }, [
    { value: user.id, label: t('reservationForm.myself') },
  ]);

  return (
    <SelectField
      name="requesterId"
      label={t('reservation.fields.requesterId')}
      // Shown while the options lack the reservation's requester, who may be on a later page or deactivated.
      placeholder={reservation?.requester.displayName}
      initialLabel={reservation?.requester.displayName}
      onSelect={onSelect}
      {...choices}
    />
  );
}

/** `fixedClient` is the option of the requester's own client, which the server would set anyway. */
function ClientField({ reservation, fixedClient }) {
  const { t } = useLocale();
  const knownClient =
    fixedClient ?? (reservation?.clientId && { value: reservation.clientId, label: reservation.clientName });
  const firstOptions = [{ value: null, label: t('reservationForm.noClient') }, knownClient].filter(Boolean);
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
  const [fixedClient, setFixedClient] = useState(null);

  function applyRequesterClient({ client = null }) {
    if (client || fixedClient) setValue('clientId', client?.value ?? null, { shouldValidate: true });
    setFixedClient(client);
  }

  return (
    <>
      {canBookForOthers && <RequesterField reservation={reservation} onSelect={applyRequesterClient} />}
      {canChooseClient && <ClientField reservation={reservation} fixedClient={fixedClient} />}
    </>
  );
}
