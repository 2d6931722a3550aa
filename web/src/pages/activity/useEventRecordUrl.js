import { useAccount } from '../../hooks/useAccount';
import { listAllowedSections } from '../../sections';

const SECTION_NAMES_BY_RECORD_TYPE = {
  organization: 'settings',
  user: 'users',
  profile: 'profiles',
  client: 'clients',
  apiKey: 'integrations',
  webhook: 'integrations',
  vehicle: 'fleet',
  absence: 'absences',
  reservation: 'reservations',
  report: 'reports',
  savedAddress: 'savedAddresses',
};

/** Returns a function that gives the URL of an event's record: null when it is deleted or the user may not open it. */
export function useEventRecordUrl() {
  const sections = listAllowedSections(useAccount());

  return function getEventRecordUrl({ type, recordType, recordId }) {
    const section = sections.find(({ name }) => name === SECTION_NAMES_BY_RECORD_TYPE[recordType]);
    if (!section || type.endsWith('.deleted')) return null;
    // The records of the Integrations section are its webhooks: a key has only a row in the list.
    return section.hasRecords && recordType !== 'apiKey' ? `${section.path}/${recordId}` : section.path;
  };
}
