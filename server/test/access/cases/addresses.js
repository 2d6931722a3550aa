import { PICKUP } from '../../support/reservationFixtures.js';
import { PRIVATE_TEXT } from '../scenario.js';
import { buildRecordRequest } from './requests.js';

const DISPATCHERS = ['reservations.assign'];

export const ADDRESS_CASES = {
  searchAddresses: { access: 'member', buildRequest: () => ({ query: { q: PRIVATE_TEXT } }) },
  listSavedAddresses: { access: 'member' },
  createSavedAddress: {
    access: DISPATCHERS,
    buildRequest: () => ({ body: { name: 'Depot', address: '1 Quai Nord', ...PICKUP } }),
  },
  getSavedAddress: { access: 'member', buildRequest: buildRecordRequest('savedAddress') },
  updateSavedAddress: {
    access: DISPATCHERS,
    buildRequest: buildRecordRequest('savedAddress', { name: 'Renamed' }),
  },
  deleteSavedAddress: { access: DISPATCHERS, buildRequest: buildRecordRequest('savedAddress') },
};
