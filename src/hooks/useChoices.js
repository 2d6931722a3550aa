import { useClients } from '@redlane/common/queries/clients';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { usePeople } from '@redlane/common/queries/users';
import { useAccount } from './useAccount';
import { useSearchText } from './useSearchText';

// Each hook returns a SelectField's `options`, `query` and `search`. `firstOptions` lead the list outside a search.

function buildChoices({ query, search, firstOptions = [], buildOption }) {
  const leadingOptions = search.q ? [] : firstOptions;
  const options = [...leadingOptions, ...(query.data ?? []).map(buildOption)];
  const optionsByValue = new Map();
  for (const option of options)
    if (!optionsByValue.has(option.value)) optionsByValue.set(option.value, option);
  return { query, search, options: [...optionsByValue.values()] };
}

export function useCanChooseClient() {
  return canChooseClient(useAccount());
}

export function useClientChoices(filters, firstOptions) {
  const search = useSearchText();
  const query = useClients({ ...filters, q: search.q });
  const buildOption = (client) => ({ value: client.id, label: client.name });
  return buildChoices({ query, search, firstOptions, buildOption });
}

export function buildPersonOption({ id, displayName, clientId, clientName }) {
  const client = clientId && { value: clientId, label: clientName };
  return { value: id, label: displayName, description: clientName, client };
}

export function usePersonChoices(filters, firstOptions) {
  const search = useSearchText();
  const query = usePeople({ ...filters, q: search.q });
  return buildChoices({ query, search, firstOptions, buildOption: buildPersonOption });
}
