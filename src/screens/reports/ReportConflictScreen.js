import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ConflictChoice } from './ConflictChoice';
import { SyncBadge } from './SyncBadge';
import { useReportEntry } from './usePhoneReports';

/** `resolvedEntry` is the entry as the user resolved it, which stays on screen while the screen closes. */
function useConflictResolution(entry, onResolved) {
  const { t } = useLocale();
  const { reports } = useSync();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const [resolvedEntry, setResolvedEntry] = useState(null);

  // The server keeps its replaced copy as a version. The phone's copy has no such backup.
  function confirmDeletingPhoneCopy() {
    return dialogs.requestConfirmation({
      title: t('reportConflict.keepServerTitle'),
      message: t('reportConflict.keepServerMessage'),
      confirmLabel: t('reportConflict.keepServer'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
  }

  async function resolveConflict(keepsPhoneCopy) {
    if (!keepsPhoneCopy && !(await confirmDeletingPhoneCopy())) return;
    setResolvedEntry(entry);
    try {
      await (keepsPhoneCopy ? reports.keepPhoneCopy(entry.id) : reports.keepServerCopy(entry.id));
      showSuccess(t(keepsPhoneCopy ? 'reportConflict.keptPhone' : 'reportConflict.keptServer'));
      onResolved();
    } catch (error) {
      setResolvedEntry(null);
      showError(error);
    }
  }

  return { resolvedEntry, resolveConflict };
}

function NoConflictState({ onClose }) {
  const { t } = useLocale();

  return (
    <ScrollContent>
      <EmptyState
        scene="document"
        icon={Check}
        title={t('reportConflict.resolvedTitle')}
        message={t('reportConflict.resolvedMessage')}
      >
        <Button variant="secondary" label={t('actions.goBack')} onPress={onClose} />
      </EmptyState>
    </ScrollContent>
  );
}

export function ReportConflictScreen({ navigation, route }) {
  const { t } = useLocale();
  const storedEntry = useReportEntry(route.params.reportId);
  const [keepsPhoneCopy, setKeepsPhoneCopy] = useState(true);
  const { resolvedEntry, resolveConflict } = useConflictResolution(storedEntry, navigation.goBack);
  const entry = resolvedEntry ?? storedEntry;
  if (!entry?.hasConflict) return <NoConflictState onClose={navigation.goBack} />;

  return (
    <Screen offlineMessage={t('sync.offlineMessage')}>
      <ScreenHeader right={<SyncBadge syncState="conflict" />} />
      <ConflictChoice entry={entry} keepsPhoneCopy={keepsPhoneCopy} onChange={setKeepsPhoneCopy} />
      <BottomBar>
        <Row>
          <Button variant="secondary" label={t('reportConflict.later')} onPress={navigation.goBack} />
          <Button
            label={t(keepsPhoneCopy ? 'reportConflict.keepPhone' : 'reportConflict.keepServer')}
            isBusy={resolvedEntry !== null}
            onPress={() => resolveConflict(keepsPhoneCopy)}
            style={styles.grow}
          />
        </Row>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
