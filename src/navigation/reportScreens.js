import { ReportConflictScreen } from '../screens/reports/ReportConflictScreen';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen';
import { ReportFormScreen } from '../screens/reports/ReportFormScreen';
import { ReportListScreen } from '../screens/reports/ReportListScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { Stack } from './Stack';

/** They need no privilege: an author who has lost reports.write still reads their reports and their unsent work. */
export function renderReportScreens({ t, getFormOptions }) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="ReportList"
        component={ReportListScreen}
        options={{ title: t('reportList.title') }}
      />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        options={{ title: t('reportDetail.title') }}
      />
      <Stack.Screen
        name="ReportForm"
        component={ReportFormScreen}
        options={getFormOptions(t('reportDetail.title'))}
      />
      <Stack.Screen
        name="ReportConflict"
        component={ReportConflictScreen}
        options={getFormOptions(t('reportConflict.title'))}
      />
      <Stack.Screen name="Sync" component={SyncScreen} options={{ title: t('sync.title') }} />
    </Stack.Group>
  );
}
