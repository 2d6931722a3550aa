export const RESERVATION_SHEET_TITLE = { en: 'Reservations', fr: 'Réservations' };
export const STATEMENT_SHEET_TITLE = { en: 'Statement', fr: 'Relevé' };

const STATUS_LABELS = {
  requested: { en: 'Requested', fr: 'Demandée' },
  assigned: { en: 'Assigned', fr: 'Affectée' },
  in_progress: { en: 'In progress', fr: 'En cours' },
  completed: { en: 'Completed', fr: 'Terminée' },
  cancelled: { en: 'Cancelled', fr: 'Annulée' },
};

const PURPOSE_LABELS = {
  pickup: { en: 'Pickup', fr: 'Ramassage' },
  mission: { en: 'Mission', fr: 'Mission' },
};

/** @type {import('./cellValues.js').Column[]} */
export const RESERVATION_COLUMNS = [
  { field: 'reference', header: { en: 'Number', fr: 'Numéro' }, type: 'text', width: 11 },
  { field: 'status', header: { en: 'Status', fr: 'Statut' }, type: 'text', width: 12, labels: STATUS_LABELS },
  {
    field: 'purpose',
    header: { en: 'Purpose', fr: 'Objet' },
    type: 'text',
    width: 12,
    labels: PURPOSE_LABELS,
  },
  { field: 'startAt', header: { en: 'Booked start', fr: 'Début prévu' }, type: 'dateTime', width: 18 },
  { field: 'endAt', header: { en: 'Booked end', fr: 'Fin prévue' }, type: 'dateTime', width: 18 },
  { field: 'clientName', header: { en: 'Client', fr: 'Client' }, type: 'text', width: 24 },
  { field: 'requesterName', header: { en: 'Booked for', fr: 'Réservé pour' }, type: 'text', width: 22 },
  {
    field: 'pickupAddress',
    header: { en: 'Pickup address', fr: 'Adresse de départ' },
    type: 'text',
    width: 40,
  },
  { field: 'destAddress', header: { en: 'Destination', fr: 'Destination' }, type: 'text', width: 40 },
  { field: 'passengers', header: { en: 'Passengers', fr: 'Passagers' }, type: 'integer', width: 8 },
  { field: 'plate', header: { en: 'Vehicle', fr: 'Véhicule' }, type: 'text', width: 14 },
  { field: 'driverName', header: { en: 'Driver', fr: 'Conducteur' }, type: 'text', width: 22 },
  { field: 'startedAt', header: { en: 'Actual start', fr: 'Début réel' }, type: 'dateTime', width: 18 },
  { field: 'completedAt', header: { en: 'Actual end', fr: 'Fin réelle' }, type: 'dateTime', width: 18 },
  { field: 'distanceKm', header: { en: 'Distance (km)', fr: 'Distance (km)' }, type: 'decimal', width: 10 },
  { field: 'notes', header: { en: 'Notes', fr: 'Notes' }, type: 'text', width: 40 },
  {
    field: 'cancelReason',
    header: { en: 'Cancellation reason', fr: 'Motif d’annulation' },
    type: 'text',
    width: 30,
  },
  {
    field: 'pickupLat',
    header: { en: 'Pickup latitude', fr: 'Latitude du départ' },
    type: 'decimal',
    width: 12,
  },
  {
    field: 'pickupLng',
    header: { en: 'Pickup longitude', fr: 'Longitude du départ' },
    type: 'decimal',
    width: 12,
  },
  {
    field: 'destLat',
    header: { en: 'Destination latitude', fr: 'Latitude de la destination' },
    type: 'decimal',
    width: 12,
  },
  {
    field: 'destLng',
    header: { en: 'Destination longitude', fr: 'Longitude de la destination' },
    type: 'decimal',
    width: 12,
  },
];

export const STATEMENT_COLUMNS = [
  'reference',
  'clientName',
  'startAt',
  'startedAt',
  'completedAt',
  'requesterName',
  'pickupAddress',
  'destAddress',
  'passengers',
  'distanceKm',
].map((field) => RESERVATION_COLUMNS.find((column) => column.field === field));
