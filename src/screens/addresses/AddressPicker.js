import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAddressSearch } from '@redlane/common/queries/addresses';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useSearchText } from '../../hooks/useSearchText';
import { AddressSearch } from './AddressSearch';
import { PinEditor } from './PinEditor';

const MAX_FRAMED_RESULT_COUNT = 5;
// The phone stores its cache, where results for half-typed text would only crowd out reservations.
const SEARCH_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

/**
 * Picks `{ label, lat, lng }` by search, pasted coordinates, the phone's position or a pin. Open while mounted:
 * the caller unmounts it in `onSelect` and `onClose`.
 *
 * @param {'pickup' | 'destination' | 'place'} props.kind Gives the pin its colour.
 * @param {{ lat: number, lng: number }} [props.near] Such as the trip's other stop. Results near it come first.
 */
export function AddressPicker({ title, kind, initialAddress, near = initialAddress, onSelect, onClose }) {
  const { t } = useLocale();
  const search = useSearchText();
  const searchQuery = useAddressSearch(search.q, near, SEARCH_OPTIONS);
  const [pinDraft, setPinDraft] = useState(null);
  const [hasTypedLabel, setHasTypedLabel] = useState(false);
  const confirmDiscard = useDiscardConfirmation();

  function openPinEditor(draft) {
    Keyboard.dismiss();
    // A slow position fix must not disturb a pin that the user is already placing.
    setPinDraft((currentDraft) => currentDraft ?? draft);
  }

  /** The map opens on the best guess: what the search found, the current value, or the user's usual places. */
  function openEmptyPinEditor() {
    const label = search.textStore.getState().trim();
    if (initialAddress && label === '')
      return openPinEditor({ label: initialAddress.label, point: initialAddress });
    const results = searchQuery.data?.slice(0, label === '' ? MAX_FRAMED_RESULT_COUNT : 1) ?? [];
    const isNearPreferred = near && (label === '' || results.length === 0);
    return openPinEditor({ label, point: null, nearbyPoints: isNearPreferred ? [near] : results });
  }

  async function closePinEditor() {
    if (hasTypedLabel && !(await confirmDiscard())) return;
    setHasTypedLabel(false);
    setPinDraft(null);
  }

  if (pinDraft) {
    return (
      <Sheet isTall title={title} subtitle={t('addressPicker.pinHint')} onClose={closePinEditor}>
        <PinEditor
          kind={kind}
          draft={pinDraft}
          onLabelChange={() => setHasTypedLabel(true)}
          onConfirm={onSelect}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <AddressSearch
        search={search}
        query={searchQuery}
        onSelect={onSelect}
        onPoint={(point) => openPinEditor({ label: '', point })}
        onChooseOnMap={openEmptyPinEditor}
      />
    </Sheet>
  );
}
