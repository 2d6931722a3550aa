import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/form/fields';
import { ClientSelect, PersonSelect, RecordField } from '../../../components/form/RecordSelect';
import { useAccount } from '../../../hooks/useAccount';

const ACTIVE_ONLY = { active: true };

/** "Booked for" and "Client", for the users who may choose them. `reservation` gave the form its values. */
export function PartyFields({ reservation }) {
  const { t } = useLocale();
  const account = useAccount();
  const { setValue } = useFormContext();
  const requesterId = useWatch({ name: 'requesterId' });
  // The name of the chosen requester's own client, which the server would set anyway.
  const [fixedClientName, setFixedClientName] = useState(null);
  const canBookForOthers = account.hasPrivilege('reservations.assign');
  const hasClientField = canChooseClient(account);

  function applyRequesterClient({ clientId, clientName }) {
    if (clientId || fixedClientName) setValue('clientId', clientId, { shouldValidate: true });
    setFixedClientName(clientName);
  }

  if (!canBookForOthers && !hasClientField) return null;
  return (
    <FieldRow>
      {canBookForOthers && (
        <RecordField
          component={PersonSelect}
          name="requesterId"
          label={t('reservation.fields.requesterId')}
          filters={ACTIVE_ONLY}
          valueLabel={(requesterId === account.user.id ? account.user : reservation?.requester)?.displayName}
          onRecordChange={applyRequesterClient}
        />
      )}
      {hasClientField && (
        <RecordField
          component={ClientSelect}
          name="clientId"
          label={t('reservation.fields.clientId')}
          description={fixedClientName && t('reservationForm.clientOfRequester')}
          disabled={Boolean(fixedClientName)}
          filters={ACTIVE_ONLY}
          emptyLabel={t('reservationForm.noClient')}
          valueLabel={fixedClientName ?? reservation?.clientName}
        />
      )}
    </FieldRow>
  );
}
