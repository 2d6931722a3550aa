import { Combobox, Loader, Text, TextInput, useCombobox } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, ChevronDown } from 'lucide-react';
import { useEffect, useState } from 'react';
import { Notice } from '../Notice';
import classes from './SearchCombobox.module.css';

function SearchOption({ option: { key, icon: Icon, label, description, isSelected } }) {
  return (
    <Combobox.Option value={key} active={isSelected} aria-selected={isSelected} className={classes.option}>
      {Icon && <Icon size={16} aria-hidden />}
      <Text component="div" flex={1} miw={0}>
        <Text truncate fw={500}>
          {label}
        </Text>
        <Text truncate size="xs" c="var(--color-text-secondary)">
          {description}
        </Text>
      </Text>
      {isSelected && <Check size={16} aria-hidden />}
    </Combobox.Option>
  );
}

function SearchStatus({ query, message }) {
  const { t } = useLocale();

  if (query.error) {
    return (
      <Notice
        tone="danger"
        message={describeError(t, query.error)}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return message && <Combobox.Empty role="status">{message}</Combobox.Empty>;
}

/** Highlights the best match, so that Enter takes it. Enter never takes a result of an earlier text. */
function useBestMatch({ selectFirstOption, resetSelectedOption }, bestMatchKey) {
  useEffect(() => {
    if (bestMatchKey === undefined) resetSelectedOption();
    else selectFirstOption();
  }, [bestMatchKey, selectFirstOption, resetSelectedOption]);
}

/**
 * An input that shows `displayText`, and searches the server while the user types. Other props go to the input.
 *
 * @param {object} props.search From useSearchText; `query` is its request.
 * @param {{ key: string, label: string, description?: string, icon?, isSelected?: boolean }[]} props.options
 * @param {string} [props.message] Shown above the options, such as why there are none.
 * @param {() => void} [props.onClear] Called when the user erases the text and leaves.
 */
export function SearchCombobox({
  displayText,
  search,
  query,
  options,
  message,
  onSelect,
  onClear,
  ...props
}) {
  const [isTyping, setIsTyping] = useState(false);
  const combobox = useCombobox({ onDropdownClose: stopTyping });
  const isLoading = search.isPending || query.isLoading || query.isPlaceholderData;
  useBestMatch(combobox, search.q && !isLoading ? options[0]?.key : undefined);

  function stopTyping() {
    setIsTyping(false);
    search.setText('');
    combobox.resetSelectedOption();
  }

  function changeText({ target }) {
    setIsTyping(true);
    search.setText(target.value);
    combobox.openDropdown();
  }

  function selectOption(optionKey) {
    onSelect(options.find(({ key }) => key === optionKey));
    combobox.closeDropdown();
  }

  function handleClick({ target }) {
    if (!combobox.dropdownOpened) target.select();
    combobox.openDropdown();
  }

  function handleBlur() {
    if (isTyping && search.text === '') onClear?.();
    combobox.closeDropdown();
  }

  function preventFormSubmit(event) {
    if (event.key === 'Enter' && combobox.dropdownOpened) event.preventDefault();
  }

  return (
    <Combobox
      store={combobox}
      position="bottom-start"
      shadow="md"
      keepMounted={false}
      onOptionSubmit={selectOption}
    >
      <Combobox.Target withExpandedAttribute>
        <TextInput
          classNames={{ input: classes.input }}
          maxLength={LIMITS.maxNotesLength}
          rightSection={<ChevronDown size={14} />}
          rightSectionPointerEvents="none"
          {...props}
          {...(isTyping && isLoading && { rightSection: <Loader size={14} color="gray" /> })}
          value={isTyping ? search.text : displayText}
          onChange={changeText}
          onClick={handleClick}
          onKeyDown={preventFormSubmit}
          onBlur={handleBlur}
        />
      </Combobox.Target>
      <Combobox.Dropdown miw={240} onMouseDown={(event) => event.preventDefault()}>
        <SearchStatus query={query} message={!isLoading && message} />
        <Combobox.Options aria-label={props['aria-label'] ?? props.placeholder} className={classes.options}>
          {options.map((option) => (
            <SearchOption key={option.key} option={option} />
          ))}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}
