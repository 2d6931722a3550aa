import { PRIVILEGES } from './privileges.js';

/** A new organization's profiles. They are named in its founder's language and can be renamed. */
export const DEFAULT_PROFILES = [
  { names: { en: 'Administrator', fr: 'Administrateur' }, privileges: PRIVILEGES, isAdministrator: true },
  {
    names: { en: 'Dispatcher', fr: 'Régulateur' },
    privileges: [
      'reservations.create',
      'reservations.assign',
      'reservations.viewAll',
      'fleet.manage',
      'fleet.track',
      'reports.write',
      'reports.viewAll',
      'reports.review',
    ],
  },
  { names: { en: 'Requester', fr: 'Demandeur' }, privileges: ['reservations.create'] },
  { names: { en: 'Driver', fr: 'Conducteur' }, privileges: ['reports.write'], marksDriver: true },
  { names: { en: 'Technician', fr: 'Technicien' }, privileges: ['reservations.create', 'reports.write'] },
  {
    names: { en: 'Supervisor', fr: 'Superviseur' },
    privileges: ['reservations.viewAll', 'fleet.track', 'reports.viewAll', 'activity.view'],
  },
];
