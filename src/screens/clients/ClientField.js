import { SelectField } from '../../components/form/SelectField';
import { useClientChoices } from '../../hooks/useChoices';

/** Picks an active client as `clientId`, or none, which `noClientLabel` names. Other props go to SelectField. */
export function ClientField({ noClientLabel, ...selectFieldProps }) {
  const choices = useClientChoices({ active: true }, [{ value: null, label: noClientLabel }]);

  return <SelectField name="clientId" isOptional {...choices} {...selectFieldProps} />;
}
