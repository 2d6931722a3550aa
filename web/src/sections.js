import {
  Building2,
  CalendarDays,
  CalendarOff,
  CarFront,
  ChartColumn,
  ChartGantt,
  FileText,
  History,
  LayoutDashboard,
  Map as MapIcon,
  MapPin,
  Plug,
  Settings,
  ShieldCheck,
  Users,
} from 'lucide-react';
import { lazy } from 'react';

function loadLazily(importModule, componentName) {
  return lazy(async () => ({ default: (await importModule())[componentName] }));
}

function requireAnyPrivilege(...privileges) {
  return ({ hasPrivilege }) => hasPrivilege(...privileges);
}

/**
 * The sidebar and the routes, in order. A section exists for a user when `isAllowed(account)`.
 * With `hasRecords`, its page also answers at `path/:recordId` and opens that record.
 */
export const SECTIONS = [
  {
    name: 'overview',
    path: '/',
    icon: LayoutDashboard,
    isAllowed: ({ user, hasPrivilege }) =>
      !user.clientId &&
      hasPrivilege('reservations.viewAll', 'reservations.assign', 'fleet.track', 'fleet.manage'),
    Page: loadLazily(() => import('./pages/overview/OverviewPage'), 'OverviewPage'),
  },
  {
    name: 'statistics',
    path: '/statistics',
    icon: ChartColumn,
    isAllowed: requireAnyPrivilege('activity.view'),
    Page: loadLazily(() => import('./pages/statistics/StatisticsPage'), 'StatisticsPage'),
  },
  {
    name: 'reservations',
    group: 'dispatch',
    path: '/reservations',
    hasRecords: true,
    icon: CalendarDays,
    isAllowed: ({ user, hasPrivilege }) =>
      user.isDriver || hasPrivilege('reservations.create', 'reservations.viewAll', 'reservations.assign'),
    Page: loadLazily(() => import('./pages/reservations/ReservationsPage'), 'ReservationsPage'),
  },
  {
    name: 'planner',
    group: 'dispatch',
    path: '/planner',
    hasRecords: true,
    icon: ChartGantt,
    isAllowed: requireAnyPrivilege('reservations.assign'),
    Page: loadLazily(() => import('./pages/planner/PlannerPage'), 'PlannerPage'),
  },
  {
    name: 'liveMap',
    group: 'dispatch',
    path: '/map',
    hasRecords: true,
    icon: MapIcon,
    isAllowed: requireAnyPrivilege('fleet.track'),
    Page: loadLazily(() => import('./pages/map/LiveMapPage'), 'LiveMapPage'),
  },
  {
    name: 'absences',
    group: 'dispatch',
    path: '/absences',
    icon: CalendarOff,
    isAllowed: requireAnyPrivilege('reservations.assign'),
    Page: loadLazily(() => import('./pages/absences/AbsencesPage'), 'AbsencesPage'),
  },
  {
    name: 'fleet',
    group: 'records',
    path: '/fleet',
    hasRecords: true,
    icon: CarFront,
    isAllowed: requireAnyPrivilege('fleet.manage', 'fleet.track', 'reservations.assign'),
    Page: loadLazily(() => import('./pages/fleet/FleetPage'), 'FleetPage'),
  },
  {
    name: 'reports',
    group: 'records',
    path: '/reports',
    hasRecords: true,
    icon: FileText,
    isAllowed: requireAnyPrivilege('reports.write', 'reports.viewAll', 'reports.review'),
    Page: loadLazily(() => import('./pages/reports/ReportsPage'), 'ReportsPage'),
  },
  {
    name: 'savedAddresses',
    group: 'records',
    path: '/addresses',
    icon: MapPin,
    isAllowed: requireAnyPrivilege('reservations.assign'),
    Page: loadLazily(() => import('./pages/addresses/SavedAddressesPage'), 'SavedAddressesPage'),
  },
  {
    name: 'activity',
    group: 'records',
    path: '/activity',
    icon: History,
    isAllowed: requireAnyPrivilege('activity.view'),
    Page: loadLazily(() => import('./pages/activity/ActivityPage'), 'ActivityPage'),
  },
  {
    name: 'clients',
    group: 'organization',
    path: '/clients',
    hasRecords: true,
    icon: Building2,
    isAllowed: ({ organization, hasPrivilege }) =>
      organization.mode === 'b2b' && hasPrivilege('clients.manage'),
    Page: loadLazily(() => import('./pages/clients/ClientsPage'), 'ClientsPage'),
  },
  {
    name: 'users',
    group: 'organization',
    path: '/users',
    hasRecords: true,
    icon: Users,
    isAllowed: requireAnyPrivilege('users.manage'),
    Page: loadLazily(() => import('./pages/users/UsersPage'), 'UsersPage'),
  },
  {
    name: 'profiles',
    group: 'organization',
    path: '/profiles',
    hasRecords: true,
    icon: ShieldCheck,
    isAllowed: requireAnyPrivilege('profiles.manage'),
    Page: loadLazily(() => import('./pages/profiles/ProfilesPage'), 'ProfilesPage'),
  },
  {
    name: 'integrations',
    group: 'organization',
    path: '/integrations',
    hasRecords: true,
    icon: Plug,
    isAllowed: requireAnyPrivilege('organization.manage'),
    Page: loadLazily(() => import('./pages/integrations/IntegrationsPage'), 'IntegrationsPage'),
  },
  {
    name: 'settings',
    group: 'footer',
    path: '/settings',
    icon: Settings,
    isAllowed: () => true,
    Page: loadLazily(() => import('./pages/settings/SettingsPage'), 'SettingsPage'),
  },
];

export function listAllowedSections(account) {
  return SECTIONS.filter((section) => section.isAllowed(account));
}
