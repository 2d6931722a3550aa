import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { Search } from 'lucide-react';
import { useState } from 'react';

const SEARCH_DELAY_MS = 250;

/** Shows every keystroke and calls `onChange` once the user pauses. */
export function SearchInput({ placeholder, value, onChange }) {
  // Null while the field follows `value`, which "Clear filters" and the back button also change.
  const [typedText, setTypedText] = useState(null);
  const reportChange = useDebouncedCallback(onChange, { delay: SEARCH_DELAY_MS });

  function changeText({ target }) {
    setTypedText(target.value);
    reportChange(target.value.trim());
  }

  function finishTyping() {
    reportChange.flush();
    setTypedText(null);
  }

  return (
    <TextInput
      type="search"
      flex="1 1 140px"
      maw={420}
      styles={{ input: { textOverflow: 'ellipsis' } }}
      aria-label={placeholder}
      placeholder={placeholder}
      leftSection={<Search size={16} />}
      maxLength={LIMITS.maxNameLength}
      value={typedText ?? value}
      onChange={changeText}
      onBlur={finishTyping}
    />
  );
}
