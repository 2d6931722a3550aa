import { buildResult } from '../../server/src/geocoder/results.js';
import { filterByLabel } from '../../server/src/geocoder/wordMatching.js';
import { TOWN_ADDRESSES, TOWN_NAME } from '../organization/town.js';

const FIXED_RESULTS = TOWN_ADDRESSES.map((address) =>
  buildResult('address', address.label, TOWN_NAME, address),
);

/** Answers with the demo town's addresses first, then with those of the server's own index. */
export function createFixedGeocoder(indexGeocoder) {
  async function searchAddresses(query) {
    const indexResults = await indexGeocoder.search(query);
    return [...filterByLabel(FIXED_RESULTS, query.text), ...indexResults].slice(0, query.limit);
  }

  return { search: searchAddresses };
}
