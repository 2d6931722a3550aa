import { defineRoute } from '../http/defineRoute.js';
import { addressResultListSchema, geocodeQuerySchema } from '../schemas/addresses.js';
import { searchAddresses } from '../services/addressSearch.js';

export const addressRoutes = [
  defineRoute({
    operationId: 'searchAddresses',
    method: 'get',
    path: '/geocode',
    summary: 'Search addresses as the user types: saved ones, recent ones, then the address index',
    access: 'member',
    query: geocodeQuerySchema,
    response: addressResultListSchema,
    handler: (context, { query }) => searchAddresses(context, query),
  }),
];
