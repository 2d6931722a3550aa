import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';

const SEARCH_DELAY_MS = 200;

/** `text` follows every keystroke; `q` is what to send once the user pauses, until when `isPending` holds. */
export function useSearchText(initialText = '') {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const [debouncedText] = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);
  const q = trimmedText === '' ? '' : debouncedText;
  return { text, setText, q, isPending: q !== trimmedText };
}
