import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Wrench from 'lucide-react-native/icons/wrench';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <EmptyState scene="van" icon={Wrench} title={t('states.crashTitle')} message={t('states.crashMessage')}>
        <Button label={t('states.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** The way back empties the read cache, which may hold what caused the crash. The queues are not touched. */
export function ErrorBoundary({ children }) {
  const { queryClient } = useRuntime();

  return (
    <ReactErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
      {children}
    </ReactErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
}));
