import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Wrench from 'lucide-react-native/icons/wrench';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../hooks/useRuntime';
import { createStyles } from '../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useContentStyle } from './Screen';

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useLocale();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={[contentStyle, { paddingTop: insets.top }]}>
      <EmptyState scene="van" icon={Wrench} title={t('states.crashTitle')} message={t('states.crashMessage')}>
        <Button label={t('states.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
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
  screen: { flex: 1, backgroundColor: colors.page },
}));
