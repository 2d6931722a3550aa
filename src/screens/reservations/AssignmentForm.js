import { useNavigation } from '@react-navigation/native';
import { describeError } from '@redlane/common/format/errors';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { useAssignmentForm } from '@redlane/common/forms/useAssignmentForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCandidates } from '@redlane/common/queries/assignment';
import { spacing } from '@redlane/common/theme';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryErrorNotice } from '../../components/QueryError';
import { SearchField } from '../../components/SearchField';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useSearchText } from '../../hooks/useSearchText';
import { useToast } from '../../hooks/useToast';
import { CandidateList } from './CandidateList';

function AssignmentFooter({ assignment }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const { vehicle, driver, error, isBusy, submitAssignment } = assignment;

  return (
    <BottomBar>
      {error && (
        <Notice
          isAnnounced
          tone="danger"
          title={describeError(t, error)}
          message={!error.isRetryable && t('assignmentSheet.refreshed')}
          actionLabel={t('actions.retry')}
          onAction={error.isRetryable && vehicle && driver ? submitAssignment : undefined}
        />
      )}
      <Button
        label={assignment.submitLabel}
        isBusy={isBusy}
        isDisabled={isOffline || !vehicle || !driver}
        onPress={submitAssignment}
      />
    </BottomBar>
  );
}

/** `candidates` is the whole ranking. A search narrows the list and leaves the selection as it is. */
export function AssignmentForm({ reservation, candidates }) {
  const locale = useLocale();
  const search = useSearchText();
  const searchQuery = useCandidates(reservation.id, { q: search.q });
  const assignment = useAssignmentForm(reservation, candidates, {
    showSuccess: useToast().showSuccess,
    onClose: useNavigation().goBack,
    onError: useDevice().haptics.signalError,
  });
  // Without a suggestion, a vehicle or driver that finished early can still make a pair.
  const isPairMissing = !assignment.vehicle || !assignment.driver;
  const problem = isPairMissing && describeUnassignedCause(locale, candidates.unassignedCause);

  const header = (
    <>
      <QueryErrorNotice query={searchQuery} />
      {problem && <Notice tone={problem.tone} title={problem.title} message={problem.detail} />}
    </>
  );

  return (
    <>
      <SearchField
        search={search}
        placeholder={locale.t('assignmentSheet.searchPlaceholder')}
        style={styles.search}
      />
      <CandidateList
        reservation={reservation}
        candidates={searchQuery.data ?? candidates}
        assignment={assignment}
        search={search}
        header={header}
      />
      <AssignmentFooter assignment={assignment} />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
