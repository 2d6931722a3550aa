import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Declares that the calling component shows the page's one red button, so that the header's is not red. */
export function usePageAction() {
  const { layoutStore } = useRuntime();

  useLayoutEffect(() => {
    layoutStore.setState({ hasPageAction: true });
    return () => layoutStore.setState({ hasPageAction: false });
  }, [layoutStore]);
}

export function useHasPageAction() {
  return useStore(useRuntime().layoutStore, (layout) => layout.hasPageAction);
}
