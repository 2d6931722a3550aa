import { createDocumentLocale } from './documentLocale.js';

const TEXTS = {
  en: {
    types: { intervention: 'Intervention report', incident: 'Incident report', note: 'Note' },
    bodyHeadings: { intervention: 'Work done', incident: 'What happened', note: 'Details' },
    author: 'Written by',
    started: 'Started',
    ended: 'Ended',
    mileageStart: 'Mileage at start',
    mileageEnd: 'Mileage at end',
    distance: 'Distance',
    trip: 'Trip R-%{number}',
    pickup: 'From',
    destination: 'To',
    vehicle: 'Vehicle',
    client: 'Client',
    photos: 'Photos',
    photoCaption: 'Photo %{number}',
    missingPhotos: {
      one: '1 photo has not been received yet.',
      other: '%{count} photos have not been received yet.',
    },
    signedBy: 'Signed by',
    approvedBy: 'Approved by',
    correctedAfterApproval: 'Corrected after approval by',
    version: 'Version %{version}',
  },
  fr: {
    types: { intervention: 'Rapport d’intervention', incident: 'Rapport d’incident', note: 'Note' },
    bodyHeadings: { intervention: 'Travaux réalisés', incident: 'Description des faits', note: 'Détails' },
    author: 'Rédigé par',
    started: 'Début',
    ended: 'Fin',
    mileageStart: 'Kilométrage au départ',
    mileageEnd: 'Kilométrage à l’arrivée',
    distance: 'Distance',
    trip: 'Trajet R-%{number}',
    pickup: 'Départ',
    destination: 'Destination',
    vehicle: 'Véhicule',
    client: 'Client',
    photos: 'Photos',
    photoCaption: 'Photo %{number}',
    missingPhotos: {
      one: '1 photo n’a pas encore été reçue.',
      other: '%{count} photos n’ont pas encore été reçues.',
    },
    signedBy: 'Signé par',
    approvedBy: 'Approuvé par',
    correctedAfterApproval: 'Corrigé après approbation par',
    version: 'Version %{version}',
  },
};

/** The texts and formatters of a report's PDF for one language and time zone. */
export function createReportLocale(language, timeZone) {
  const { t, formatLocale } = createDocumentLocale(TEXTS, language);
  const dateTimeFormat = new Intl.DateTimeFormat(formatLocale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const kilometerFormat = new Intl.NumberFormat(formatLocale, { style: 'unit', unit: 'kilometer' });
  return {
    t,
    formatDateTime: (instant) => dateTimeFormat.format(instant),
    formatKilometers: (distanceKm) => kilometerFormat.format(distanceKm),
  };
}
