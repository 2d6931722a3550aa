import { PICKUP } from '../../support/reservationFixtures.js';
import { PRIVATE_TEXT } from '../scenario.js';
import { targetRecord } from './requests.js';

const DISPATCHERS = ['reservations.assign'];

export const ADDRESS_CASES = {
  searchAddresses: { access: 'member', buildRequest: () => ({ query: { q: PRIVATE_TEXT } }) },
  listSavedAddresses: { access: 'member' },
  createSavedAddress: {
    access: DISPATCHERS,
    buildRequest: () => ({ body: { name: 'Depot', address: '1 Quai Nord', ...PICKUP } }),
  },
  getSavedAddress: { access: 'member', buildRequest: targetRecord('savedAddress') },
  updateSavedAddress: {
    access: DISPATCHERS,
    buildRequest: targetRecord('savedAddress', { name: 'Renamed' }),
  },
  deleteSavedAddress: { access: DISPATCHERS, buildRequest: targetRecord('savedAddress') },
};
