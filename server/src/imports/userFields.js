import { z } from 'zod';
import { nameSchema } from '../schemas/common.js';
import { createUserSchema } from '../schemas/users.js';
import { createChoiceType, EMAIL_TYPE, NAME_REFERENCE_TYPE, PHONE_TYPE, TEXT_TYPE } from './fieldTypes.js';

const { shape } = createUserSchema;

const YES_LABELS = ['Yes', 'Y', 'Oui', 'O', 'Vrai', 'X', '1'];
const NO_LABELS = ['No', 'N', 'Non', 'Faux', '0'];

/** @type {import('./resources.js').ImportField[]} */
export const USER_FIELDS = [
  {
    name: 'email',
    header: { en: 'E-mail', fr: 'E-mail' },
    synonyms: ['E-mail address', 'Work e-mail', 'Mail', 'Courriel', 'Adresse e-mail', 'Adresse mail', 'Mél'],
    type: EMAIL_TYPE,
    schema: shape.email,
  },
  {
    name: 'displayName',
    header: { en: 'Name', fr: 'Nom' },
    synonyms: [
      ...['Full name', 'Nom complet', 'Nom et prénom', 'Prénom et nom', 'Nom prénom', 'Prénom nom'],
      ...[
        'Last name',
        'Surname',
        'Family name',
        'Nom de famille',
        'Employee',
        'Employee name',
        'Collaborateur',
      ],
    ],
    type: TEXT_TYPE,
    schema: shape.displayName,
  },
  {
    name: 'firstName',
    synonyms: ['Given name', 'Forename', 'Prénom'],
    type: TEXT_TYPE,
    schema: nameSchema.optional(),
  },
  {
    name: 'phone',
    header: { en: 'Phone', fr: 'Téléphone' },
    synonyms: [
      'Mobile',
      'Mobile phone',
      'Phone number',
      'Tel',
      'Portable',
      'Numéro de téléphone',
      'Cell phone',
    ],
    type: PHONE_TYPE,
    schema: shape.phone,
  },
  {
    name: 'profile',
    header: { en: 'Profile', fr: 'Profil' },
    synonyms: ['Profile name', 'Role'],
    type: NAME_REFERENCE_TYPE,
    schema: nameSchema,
    acceptsDefault: true,
  },
  {
    name: 'client',
    header: { en: 'Client', fr: 'Client' },
    synonyms: ['Client name', 'Customer', 'Nom du client'],
    type: NAME_REFERENCE_TYPE,
    schema: nameSchema.optional(),
    acceptsDefault: true,
  },
  {
    name: 'isDriver',
    header: { en: 'Driver', fr: 'Conducteur' },
    synonyms: ['Can drive', 'Chauffeur'],
    type: createChoiceType([
      [true, YES_LABELS],
      [false, NO_LABELS],
    ]),
    schema: shape.isDriver,
    acceptsDefault: true,
  },
  {
    name: 'language',
    header: { en: 'Language', fr: 'Langue' },
    synonyms: ['Locale', 'Lang'],
    type: createChoiceType([
      ['en', ['English', 'Anglais', 'en-GB', 'en-US']],
      ['fr', ['French', 'Français', 'fr-FR', 'fr-CA']],
    ]),
    schema: shape.language,
    acceptsDefault: true,
  },
  {
    name: 'active',
    header: { en: 'Active', fr: 'Actif' },
    synonyms: ['Status', 'Statut', 'Is active', 'Enabled'],
    type: createChoiceType([
      [true, [...YES_LABELS, 'Active', 'Actif', 'Invited', 'Invité']],
      [false, [...NO_LABELS, 'Deactivated', 'Désactivé', 'Inactive', 'Inactif', 'Disabled']],
    ]),
    schema: z.boolean().optional(),
  },
];
