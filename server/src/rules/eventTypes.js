const ACTIONS_BY_RECORD_TYPE = {
  organization: ['created', 'updated'],
  user: ['created', 'invited', 'reinvited', 'joined', 'updated', 'passwordReset', 'passwordChanged'],
  profile: ['created', 'updated', 'deleted'],
  client: ['created', 'updated'],
  apiKey: ['created', 'revoked'],
  webhook: ['created', 'updated', 'deleted'],
  vehicle: ['created', 'updated'],
  absence: ['created', 'deleted'],
  reservation: [
    'created',
    'updated',
    'assigned',
    'unassigned',
    'started',
    'completed',
    'cancelled',
    'linkCreated',
    'linksRevoked',
  ],
  report: ['created', 'updated', 'approved'],
  savedAddress: ['created', 'updated', 'deleted'],
};

/** Part of the API's contract, so that the apps can prove that they have a text for each. */
export const EVENT_TYPES = Object.entries(ACTIONS_BY_RECORD_TYPE).flatMap(([recordType, actions]) =>
  actions.map((action) => `${recordType}.${action}`),
);
