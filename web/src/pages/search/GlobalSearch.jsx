import { Kbd, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { useHotkeys, useOs } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Search } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { useSearchText } from '../../hooks/useSearchText';
import classes from './GlobalSearch.module.css';

const SearchSpotlight = lazy(async () => ({ default: (await import('./SearchSpotlight')).SearchSpotlight }));

function SearchDialog({ label, onClose }) {
  const search = useSearchText();
  useFocusRestore();

  // Takes the keys that are typed while the dialog's code loads.
  const earlyInput = (
    <VisuallyHidden
      component="input"
      autoFocus
      aria-label={label}
      value={search.text}
      onChange={({ target }) => search.setText(target.value)}
    />
  );

  return (
    <Suspense fallback={earlyInput}>
      <SearchSpotlight label={label} search={search} onClose={onClose} />
    </Suspense>
  );
}

export function GlobalSearch() {
  const { t } = useLocale();
  const { user, hasPrivilege } = useAccount();
  const isMac = useOs() === 'macos';
  const [isOpen, setIsOpen] = useState(false);
  const seesMoreThanTrips =
    !user.clientId &&
    hasPrivilege(
      'reservations.assign',
      'reservations.viewAll',
      'fleet.manage',
      'fleet.track',
      'users.manage',
    );
  const label = t(seesMoreThanTrips ? 'globalSearch.placeholder' : 'globalSearch.tripsPlaceholder');

  // Not above another dialog: opening a result would discard what was typed in it.
  const toggleSearch = () => setIsOpen(!isOpen && !document.querySelector('[role=dialog]'));
  useHotkeys([['mod+K', toggleSearch]], []);

  return (
    <>
      <UnstyledButton
        className={classes.trigger}
        aria-keyshortcuts={isMac ? 'Meta+K' : 'Control+K'}
        onClick={() => setIsOpen(true)}
      >
        <Search size={16} aria-hidden />
        <span className={classes.label}>{label}</span>
        <Kbd className={classes.shortcut}>{isMac ? '⌘ K' : 'Ctrl K'}</Kbd>
      </UnstyledButton>
      {isOpen && <SearchDialog label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
