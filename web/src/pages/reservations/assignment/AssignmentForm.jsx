import { Button, Group, Stack, TextInput } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { describeError } from '@redlane/common/format/errors';
import { describeUnassignedCause } from '@redlane/common/format/reservations';
import { useAssignmentForm } from '@redlane/common/forms/useAssignmentForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCandidates } from '@redlane/common/queries/assignment';
import { Search } from 'lucide-react';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { useSearchText } from '../../../hooks/useSearchText';
import { useToast } from '../../../hooks/useToast';
import { CandidateLists } from './CandidateLists';

/** `candidates` is the whole ranking. A search narrows the lists and leaves the selection as it is. */
export function AssignmentForm({ reservation, candidates, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const { showSuccess } = useToast();
  const search = useSearchText();
  const searchQuery = useCandidates(reservation.id, { q: search.q });
  const assignment = useAssignmentForm(reservation, candidates, { showSuccess, onClose });
  const { vehicle, driver, error, isBusy } = assignment;
  // Without a suggestion, a vehicle or driver that finished early can still make a pair.
  const problem = (!vehicle || !driver) && describeUnassignedCause(locale, candidates.unassignedCause);

  function handleSubmit(event) {
    event.preventDefault();
    assignment.submitAssignment();
  }

  return (
    <Stack gap="lg">
      <TextInput
        type="search"
        autoFocus
        aria-label={t('assignmentSheet.searchPlaceholder')}
        placeholder={t('assignmentSheet.searchPlaceholder')}
        leftSection={<Search size={16} />}
        maxLength={LIMITS.maxNameLength}
        value={search.text}
        onChange={({ target }) => search.setText(target.value)}
      />
      {problem && <Notice tone={problem.tone} title={problem.title} message={problem.detail} />}
      <Stack component="form" gap="lg" onSubmit={handleSubmit}>
        <QueryState query={searchQuery}>
          {(matches) => (
            <CandidateLists
              reservation={reservation}
              candidates={matches}
              assignment={assignment}
              isSearched={search.q !== ''}
            />
          )}
        </QueryState>
        {error && (
          <Notice
            tone="danger"
            title={describeError(t, error)}
            message={!error.isRetryable && t('assignmentSheet.refreshed')}
          />
        )}
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t('actions.cancel')}
          </Button>
          <Button type="submit" loading={isBusy} disabled={Boolean(problem)}>
            {assignment.submitLabel}
          </Button>
        </Group>
      </Stack>
    </Stack>
  );
}
