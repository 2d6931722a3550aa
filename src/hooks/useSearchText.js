import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;

/** `text` follows every keystroke; `q` is what to send once the user pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return { text, setText, q: text === '' ? '' : debouncedText };
}
