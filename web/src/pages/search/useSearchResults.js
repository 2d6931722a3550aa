import { LIMITS } from '@redlane/common/api/generated/constants';
import {
  formatReservationNumber,
  formatRoute,
  formatVehicleName,
  joinDetails,
} from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { searchItems } from '@redlane/common/format/searchText';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import { usePeople, useUsers } from '@redlane/common/queries/users';
import { useVehicles } from '@redlane/common/queries/vehicles';
import { CalendarDays, CarFront, User } from 'lucide-react';
import { useAccount } from '../../hooks/useAccount';
import { listAllowedSections } from '../../sections';

const RESULT_COUNT = 5;

function buildReservationResult(locale, reservation) {
  return {
    url: `/reservations/${reservation.id}`,
    icon: CalendarDays,
    label: joinDetails(formatReservationNumber(reservation), describeWindow(locale, reservation)),
    description: formatRoute(reservation),
    status: reservation.status,
  };
}

function buildVehicleResult(vehicle) {
  const { id, plate, status } = vehicle;
  return {
    url: `/fleet/${id}`,
    icon: CarFront,
    label: plate,
    description: formatVehicleName(vehicle),
    status,
  };
}

function buildUserResult({ id, displayName, email, status }) {
  return { url: `/users/${id}`, icon: User, label: displayName, description: email, status };
}

/** Without access to the person's record, their trips. */
function buildPersonResult(t, { id, displayName, isDriver, clientName }) {
  return {
    url: `/reservations?${isDriver ? 'driverId' : 'requesterId'}=${id}`,
    icon: User,
    label: displayName,
    description: joinDetails(isDriver && t('reservation.fields.driverId'), clientName),
  };
}

/** The groups that the server searches, each as `{ label, query, buildResult }`, for the user's privileges. */
function useRecordGroups(q, sectionNames) {
  const locale = useLocale();
  const { t } = locale;
  const { hasPrivilege } = useAccount();
  const filters = { q: q.slice(0, LIMITS.maxNameLength), limit: RESULT_COUNT };
  const enableSearch = (isAllowed) => ({ enabled: isAllowed && q !== '' });
  const canOpenUsers = sectionNames.includes('users');
  const canListPeople = hasPrivilege('reservations.assign', 'reservations.viewAll');

  const vehiclesQuery = useVehicles(filters, enableSearch(sectionNames.includes('fleet')));
  const usersQuery = useUsers(filters, enableSearch(canOpenUsers));
  const peopleQuery = usePeople(filters, enableSearch(canListPeople && !canOpenUsers));
  const reservationsQuery = useReservations(
    { ...filters, order: 'desc' },
    enableSearch(sectionNames.includes('reservations')),
  );

  // A plate or a name also finds its trips, so the vehicle or the person comes first.
  return [
    { label: t('sections.fleet'), query: vehiclesQuery, buildResult: buildVehicleResult },
    { label: t('sections.users'), query: usersQuery, buildResult: buildUserResult },
    {
      label: t('globalSearch.people'),
      query: peopleQuery,
      buildResult: (person) => buildPersonResult(t, person),
    },
    {
      label: t('sections.reservations'),
      query: reservationsQuery,
      buildResult: (reservation) => buildReservationResult(locale, reservation),
    },
  ].filter(({ query }) => query.isEnabled);
}

/**
 * `groups` are `{ label, results }`; a result is `{ url, icon, label, description?, status? }`.
 * Records appear together and only for the current text, so that Enter never opens an outdated or moving result.
 */
export function useSearchResults(search) {
  const { t } = useLocale();
  const sections = listAllowedSections(useAccount());
  const recordGroups = useRecordGroups(
    search.q,
    sections.map(({ name }) => name),
  );
  const isLoading = search.isPending || recordGroups.some(({ query }) => query.isLoading);
  const sectionResults = sections.map(({ name, path, icon }) => ({
    url: path,
    icon,
    label: t(`sections.${name}`),
  }));

  const groups = [
    {
      label: t('globalSearch.sections'),
      results: searchItems(sectionResults, search.text, ({ label }) => [label]),
    },
    ...recordGroups.map(({ label, query, buildResult }) => ({
      label,
      results: isLoading ? [] : (query.data ?? []).map(buildResult),
    })),
  ];

  return {
    groups: groups.filter(({ results }) => results.length > 0),
    isLoading,
    failedQueries: recordGroups.map(({ query }) => query).filter((query) => query.error),
  };
}
