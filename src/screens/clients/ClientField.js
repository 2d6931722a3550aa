import { useClients } from '@redlane/common/queries/clients';
import { SelectField } from '../../components/form/SelectField';
import { useSearchText } from '../../hooks/useSearchText';

/** Picks an active client as `clientId`, or none, which `noClientLabel` names. Other props go to SelectField. */
export function ClientField({ noClientLabel, ...selectFieldProps }) {
  const search = useSearchText();
  const clientsQuery = useClients({ q: search.q, active: true });
  const clientOptions = (clientsQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <SelectField
      name="clientId"
      isOptional
      options={[{ value: null, label: noClientLabel }, ...clientOptions]}
      query={clientsQuery}
      search={search}
      {...selectFieldProps}
    />
  );
}
