import { ActionIcon, Box, Stack } from '@mantine/core';
import { useMergedRef } from '@mantine/hooks';
import { formatCoordinates, parseCoordinates } from '@redlane/common/format/coordinates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAddressSearch } from '@redlane/common/queries/addresses';
import { Building2, Clock, Crosshair, Map as MapIcon, MapPin, Signpost, Star } from 'lucide-react';
import { useRef, useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';
import { useInputProps } from './fields';
import { PinEditor } from './PinEditor';
import { SearchCombobox } from './SearchCombobox';

const RESULT_ICONS = { saved: Star, recent: Clock, address: MapPin, street: Signpost, town: Building2 };

function buildResultOption({ kind, label, primaryText, secondaryText, lat, lng }) {
  return {
    key: [kind, label, lat, lng].join(),
    icon: RESULT_ICONS[kind],
    label: primaryText,
    description: secondaryText,
    address: { label, lat, lng },
  };
}

function buildCoordinatesOption(t, point) {
  const coordinates = formatCoordinates(point);
  return {
    key: coordinates,
    icon: Crosshair,
    label: t('addressPicker.useCoordinates'),
    description: coordinates,
    address: { label: coordinates, ...point },
    opensMap: true,
  };
}

/** SearchCombobox's props for the search of an address. */
function useAddressOptions(near) {
  const { t } = useLocale();
  const search = useSearchText();
  const pastedPoint = parseCoordinates(search.q);
  const query = useAddressSearch(pastedPoint ? '' : search.q, near);
  if (pastedPoint) return { search, query, options: [buildCoordinatesOption(t, pastedPoint)] };

  const results = query.data ?? [];
  const mapOption = { key: 'map', icon: MapIcon, label: t('addressPicker.chooseOnMap'), opensMap: true };
  const emptyMessage = search.q ? t('addressPicker.noMatch', { text: search.q }) : t('addressPicker.hint');
  return {
    search,
    query,
    options: [...results.map(buildResultOption), mapOption],
    message: results.length === 0 && emptyMessage,
  };
}

/**
 * Takes a search result, pasted coordinates or a pin. The value is `{ label, lat, lng }` or null.
 *
 * @param {'pickup' | 'destination'} [props.kind] The colour of the dot and the pin.
 * @param {{ lat: number, lng: number } | null} [props.near] Results near this point come first.
 */
export function AddressField({ name, kind, near, ...props }) {
  const { t } = useLocale();
  const { value, onChange, ref: fieldRef, ...inputProps } = useInputProps(name, props);
  const inputRef = useRef(null);
  const addressOptions = useAddressOptions(near);
  // Changes with each choice, so that the editor starts from the chosen address. Null while it is closed.
  const [editorKey, setEditorKey] = useState(null);

  function selectOption({ key, address, opensMap }) {
    if (address) onChange(address);
    setEditorKey(opensMap ? key : null);
  }

  function closeEditor() {
    setEditorKey(null);
    inputRef.current.focus();
  }

  const mapButton = (
    <ActionIcon
      variant="subtle"
      color="var(--color-text-secondary)"
      // The keyboard reaches the map through the list's last option.
      tabIndex={-1}
      aria-label={t('addressPicker.chooseOnMap')}
      title={t('addressPicker.chooseOnMap')}
      aria-expanded={editorKey !== null}
      onClick={() => setEditorKey(editorKey === null ? 'map' : null)}
    >
      <MapIcon size={16} />
    </ActionIcon>
  );

  return (
    <Stack gap="sm">
      <SearchCombobox
        placeholder={t('addressPicker.searchPlaceholder')}
        leftSection={
          kind ? <Box w={10} h={10} bdrs="50%" bg={`var(--color-${kind})`} /> : <MapPin size={16} />
        }
        leftSectionPointerEvents="none"
        rightSection={mapButton}
        rightSectionPointerEvents="auto"
        {...inputProps}
        {...addressOptions}
        ref={useMergedRef(fieldRef, inputRef)}
        displayText={value?.label ?? ''}
        onSelect={selectOption}
        onClear={() => onChange(null)}
      />
      {editorKey !== null && (
        <PinEditor key={editorKey} value={value} kind={kind} onChange={onChange} onClose={closeEditor} />
      )}
    </Stack>
  );
}
