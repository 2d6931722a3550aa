import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { usePeople } from '@redlane/common/queries/users';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/form/fields';
import { ClientSelect, PersonSelect, RecordField } from '../../../components/form/RecordSelect';
import { useAccount } from '../../../hooks/useAccount';

const ACTIVE_ONLY = { active: true };

/** `requester` as GET /people lists them, which adds their client. */
function useListedRequester(requester, isEnabled) {
  const peopleQuery = usePeople({ q: requester?.displayName }, { enabled: isEnabled && Boolean(requester) });
  return peopleQuery.data?.find(({ id }) => id === requester?.id);
}

/** "Booked for" and "Client", for the users who may choose them. `reservation` gave the form its values. */
export function PartyFields({ reservation }) {
  const { t } = useLocale();
  const account = useAccount();
  const { setValue } = useFormContext();
  const requesterId = useWatch({ name: 'requesterId' });
  const canBookForOthers = account.hasPrivilege('reservations.assign');
  const hasClientField = canChooseClient(account);
  const listedRequester = useListedRequester(reservation?.requester, canBookForOthers && hasClientField);
  const [chosenRequester, setChosenRequester] = useState(null);
  // A client's user determines the client, which the server would set anyway.
  const fixedClientName = [chosenRequester, listedRequester].find(
    (person) => person?.id === requesterId,
  )?.clientName;

  function applyRequesterClient(person) {
    if (person.clientId || fixedClientName) setValue('clientId', person.clientId, { shouldValidate: true });
    setChosenRequester(person);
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
