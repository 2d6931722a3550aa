import { spacing } from '@redlane/common/theme';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useIsOffline } from '../hooks/useRuntime';
import { createStyles } from '../theme/ThemeProvider';
import { OfflineBanner } from './OfflineBanner';

/** The page under a header. While offline it shows the banner, with the age of `query`'s data. */
export function Screen({ query, offlineMessage, offlineAside, style, children }) {
  const styles = useStyles();
  const isOffline = useIsOffline();

  return (
    <View style={[styles.screen, style]}>
      {isOffline && (
        <OfflineBanner dataUpdatedAt={query?.dataUpdatedAt} message={offlineMessage} aside={offlineAside} />
      )}
      {children}
    </View>
  );
}

/** The padding and gaps of scrolling content, clear of the home bar. */
export function useContentStyle() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + spacing.lg }];
}

/** A scrolling column of cards, with pull-to-refresh. */
export function ScrollContent({ style, children }) {
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      contentContainerStyle={[useContentStyle(), style]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
