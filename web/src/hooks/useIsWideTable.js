import { useMediaQuery } from '@mantine/hooks';

/** Whether a page's table has room for its secondary columns. `hasPanel` is true while a record is open. */
export function useIsWideTable(hasPanel) {
  return useMediaQuery(`(width >= ${hasPanel ? 1660 : 1280}px)`, true, { getInitialValueInEffect: false });
}
