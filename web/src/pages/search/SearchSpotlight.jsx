import '@mantine/spotlight/styles.css';
import { Group, Input, Kbd, Loader, Text } from '@mantine/core';
import { createSpotlight, Spotlight } from '@mantine/spotlight';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Search } from 'lucide-react';
import { useId, useState } from 'react';
import { useNavigate } from 'react-router';
import { StatusBadge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import classes from './GlobalSearch.module.css';
import { useSearchResults } from './useSearchResults';

const ARROW_KEY_STEPS = { ArrowDown: 1, ArrowUp: -1 };

function createOpenStore() {
  const [store, spotlight] = createSpotlight();
  spotlight.open();
  return store;
}

/** The arrow keys' selection. Spotlight.Search would select at each keystroke, before the server's results arrive. */
function useResultSelection(results, onOpen) {
  const [selectedUrl, setSelectedUrl] = useState(null);
  const selectedIndex = Math.max(
    0,
    results.findIndex(({ url }) => url === selectedUrl),
  );
  const selectedResult = results[selectedIndex];

  function handleKeyDown(event) {
    if (!selectedResult || event.nativeEvent.isComposing) return;
    const step = ARROW_KEY_STEPS[event.key];
    if (step || event.key === 'Enter') event.preventDefault();
    if (step) setSelectedUrl(results.at((selectedIndex + step) % results.length).url);
    if (event.key === 'Enter') onOpen(selectedResult);
  }

  return { selectedResult, handleKeyDown, resetSelection: () => setSelectedUrl(null) };
}

function revealElement(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

function SearchResult({ result: { url, icon: Icon, label, description, status }, isSelected, onOpen }) {
  return (
    <Spotlight.Action
      // Spotlight.Action drops an `id` prop, and aria-activedescendant needs one.
      renderRoot={(rootProps) => <button {...rootProps} id={url} />}
      ref={isSelected ? revealElement : undefined}
      role="option"
      aria-selected={isSelected}
      mod={{ selected: isSelected }}
      className={classes.action}
      onClick={onOpen}
    >
      <Icon size={18} color="var(--color-text-secondary)" aria-hidden />
      <Text span flex={1} miw={0}>
        <Text span display="block" fw={600} truncate>
          {label}
        </Text>
        <Text span display="block" size="xs" c="var(--color-text-secondary)" truncate>
          {description}
        </Text>
      </Text>
      {status && <StatusBadge status={status} />}
    </Spotlight.Action>
  );
}

function SearchStatus({ text, searchResults: { groups, isLoading, failedQueries } }) {
  const { t } = useLocale();

  if (failedQueries.length > 0) {
    return (
      <Notice
        m="sm"
        tone="danger"
        message={describeError(t, failedQueries[0].error)}
        actionLabel={t('actions.retry')}
        onAction={() => failedQueries.forEach((query) => query.refetch())}
      />
    );
  }
  if (groups.length > 0) return null;
  return (
    <Text role="status" p="xl" ta="center" c="dimmed" truncate>
      {isLoading ? t('states.loading') : t('globalSearch.noMatch', { text })}
    </Text>
  );
}

function KeyHints() {
  const { t } = useLocale();
  const hints = [
    ['↑ ↓', t('globalSearch.navigateHint')],
    ['↵', t('globalSearch.openHint')],
    [t('globalSearch.escapeKey'), t('globalSearch.closeHint')],
  ];

  return (
    <Group gap="lg" px="lg" py={10} style={{ borderTop: '1px solid var(--color-border)' }}>
      {hints.map(([keyName, hint]) => (
        <Text key={keyName} size="xs" c="dimmed">
          <Kbd className={classes.shortcut}>{keyName}</Kbd> {hint}
        </Text>
      ))}
    </Group>
  );
}

/** Open while mounted. `search` comes from useSearchText. */
export function SearchSpotlight({ label, search, onClose }) {
  const [store] = useState(createOpenStore);
  const listId = useId();
  const searchResults = useSearchResults(search);
  const { groups, isLoading } = searchResults;
  const navigate = useNavigate();
  const { selectedResult, handleKeyDown, resetSelection } = useResultSelection(
    groups.flatMap(({ results }) => results),
    openResult,
  );

  function openResult({ url }) {
    onClose();
    navigate(url);
  }

  function changeText({ target }) {
    search.setText(target.value);
    resetSelection();
  }

  return (
    <Spotlight.Root
      store={store}
      shortcut={null}
      centered={false}
      radius={12}
      overlayProps={{ blur: 0 }}
      attributes={{ content: { 'aria-label': label } }}
      onSpotlightClose={onClose}
    >
      <Input
        size="lg"
        variant="unstyled"
        styles={{ input: { border: 0 } }}
        autoComplete="off"
        data-autofocus
        autoFocus
        role="combobox"
        aria-label={label}
        aria-expanded={groups.length > 0}
        aria-controls={listId}
        aria-activedescendant={selectedResult?.url}
        placeholder={label}
        leftSection={<Search size={20} />}
        rightSection={isLoading && <Loader size={16} color="gray" />}
        value={search.text}
        onChange={changeText}
        onKeyDown={handleKeyDown}
      />
      <SearchStatus text={search.q} searchResults={searchResults} />
      <Spotlight.ActionsList
        className={classes.results}
        mah="min(520px, 60dvh)"
        display={groups.length > 0 ? undefined : 'none'}
      >
        <div id={listId} role="listbox" aria-label={label}>
          {groups.map((group) => (
            <Spotlight.ActionsGroup
              key={group.label}
              role="group"
              aria-label={group.label}
              label={group.label}
            >
              {group.results.map((result) => (
                <SearchResult
                  key={result.url}
                  result={result}
                  isSelected={result === selectedResult}
                  onOpen={() => openResult(result)}
                />
              ))}
            </Spotlight.ActionsGroup>
          ))}
        </div>
      </Spotlight.ActionsList>
      <KeyHints />
    </Spotlight.Root>
  );
}
