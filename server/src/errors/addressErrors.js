export const ADDRESS_ERRORS = {
  saved_address_name_taken: { status: 409, constraint: 'saved_addresses_name_key', field: 'name' },
  too_many_saved_addresses: { status: 422 },
};
