export const FRENCH_NOTIFICATION_TEXTS = {
  dateLocale: 'fr-FR',
  greeting: (name) => `Bonjour ${name},`,
  subjects: {
    trip_assigned: {
      one: (label) => `Le trajet ${label} vous est affecté`,
      other: (count) => `${count} trajets vous sont affectés`,
    },
    trip_confirmed: {
      one: (label) => `Votre trajet ${label} est confirmé`,
      other: (count) => `${count} de vos trajets sont confirmés`,
    },
    trip_changed: {
      one: (label) => `Le trajet ${label} a été modifié`,
      other: (count) => `${count} de vos trajets ont été modifiés`,
    },
    trip_unassigned: {
      one: (label) => `Votre trajet ${label} n’a plus de véhicule`,
      other: (count) => `${count} de vos trajets n’ont plus de véhicule`,
    },
    trip_removed: {
      one: (label) => `Le trajet ${label} ne vous est plus attribué`,
      other: (count) => `${count} trajets ne vous sont plus attribués`,
    },
    trip_cancelled: {
      one: (label) => `Le trajet ${label} est annulé`,
      other: (count) => `${count} de vos trajets sont annulés`,
    },
    trip_started: {
      one: (label) => `Votre trajet ${label} a commencé`,
      other: (count) => `${count} de vos trajets ont commencé`,
    },
    vehicle_needed: {
      one: (label) => `La demande ${label} attend un véhicule`,
      other: (count) => `${count} demandes attendent un véhicule`,
    },
    trip_not_started: {
      one: (label) => `Le trajet ${label} n’a pas commencé`,
      other: (count) => `${count} trajets n’ont pas commencé`,
    },
    trip_overdue: {
      one: (label) => `Le trajet ${label} dépasse son horaire`,
      other: (count) => `${count} trajets dépassent leur horaire`,
    },
    incident_reported: {
      one: (label) => `Incident\u00a0: ${label}`,
      other: (count) => `${count} incidents signalés`,
    },
    service_due: {
      one: (label) => `Entretien à prévoir pour ${label}`,
      other: (count) => `Entretien à prévoir pour ${count} véhicules`,
    },
    insurance_due: {
      one: (label) => `L’assurance de ${label} expire bientôt`,
      other: (count) => `L’assurance de ${count} véhicules expire bientôt`,
    },
    trips_updated: { other: (count) => `${count} trajets ont été mis à jour` },
    trips_late: { other: (count) => `${count} trajets sont en retard` },
    vehicles_due: { other: (count) => `${count} échéances d’entretien et d’assurance approchent` },
  },
  introductions: {
    reservation: (organizationName) => `Il y a du nouveau dans les trajets chez ${organizationName}.`,
    report: (organizationName) => `Un incident a été signalé chez ${organizationName}.`,
    vehicle: (organizationName) => `La flotte demande votre attention chez ${organizationName}.`,
  },
  labels: {
    time: 'Quand',
    pickup: 'Départ',
    destination: 'Destination',
    vehicle: 'Véhicule',
    driver: 'Conducteur',
    changes: 'Modifié',
    reason: 'Motif',
    report: 'Rapport',
    author: 'Signalé par',
    service_due: 'Entretien',
    insurance_due: 'Fin d’assurance',
  },
  changes: {
    time: 'horaire',
    pickup: 'départ',
    destination: 'destination',
    vehicle: 'véhicule',
    driver: 'conducteur',
    requester: 'demandeur',
    passengers: 'passagers',
    purpose: 'objet',
    notes: 'notes',
  },
  formatField: (label, value) => `${label}\u00a0: ${value}`,
  omittedItems: (count) => `Et ${count} de plus.`,
  recordActions: { reservation: 'Voir le trajet', report: 'Lire le rapport', vehicle: 'Voir le véhicule' },
  listActions: {
    reservation: 'Voir les trajets',
    report: 'Voir les rapports',
    vehicle: 'Voir les véhicules',
  },
  footer: (timeZone) => `Les dates et heures sont celles du fuseau ${timeZone}.`,
  settingsAction: 'Désactiver ces e-mails dans les Réglages',
};
