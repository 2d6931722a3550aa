import { useEffect, useState } from 'react';

/** For a dialog that closes by unmounting, which Mantine's own `returnFocus` does not see. */
export function useFocusRestore() {
  const [openerElement] = useState(() => document.activeElement);

  useEffect(() => {
    return function restoreFocus() {
      if (document.activeElement !== document.body) return;
      // A menu item is gone by now, and so is a button whose action no longer applies.
      const fallbackElement = document.querySelector('main aside') ?? document.querySelector('main');
      (openerElement.isConnected ? openerElement : fallbackElement)?.focus();
    };
  }, [openerElement]);
}
