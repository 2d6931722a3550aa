import { spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { ChipRow } from './Chip';
import { Row } from './Row';
import { SearchField } from './SearchField';

/** The band above a list. `search` comes from useSearchText, `filterButton` is an element, the children are chips. */
export function ListToolbar({ search, searchPlaceholder, filterButton, children }) {
  const styles = useStyles();

  return (
    <View style={styles.toolbar}>
      {search && (
        <Row style={styles.searchRow}>
          <SearchField search={search} placeholder={searchPlaceholder} style={styles.search} />
          {filterButton}
        </Row>
      )}
      {children && <ChipRow>{children}</ChipRow>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  searchRow: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  search: { flex: 1 },
}));
