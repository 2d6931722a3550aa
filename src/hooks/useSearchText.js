import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createStore } from 'zustand/vanilla';

const SEARCH_DELAY_MS = 250;

/**
 * `q` is what to search for once the user pauses. `textStore` follows every keystroke: it is a store and not state,
 * so that a keystroke renders the SearchField and not the list around it.
 */
export function useSearchText() {
  const [textStore] = useState(() => createStore(() => ''));
  const [q, setQ] = useState('');
  const setQAfterDelay = useDebouncedCallback(setQ, SEARCH_DELAY_MS);

  function setText(text) {
    textStore.setState(text);
    setQAfterDelay(text.trim());
    if (text === '') setQAfterDelay.flush();
  }

  return { q, textStore, setText };
}
