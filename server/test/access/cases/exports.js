const STATEMENT_CASE = {
  access: ['reservations.viewAll', 'reservations.assign'],
  buildRequest: ({ client }) => ({ params: { id: client.id, month: '2027-01' } }),
};

export const EXPORT_CASES = {
  exportReservations: { access: 'member' },
  exportReports: { access: 'member' },
  exportVehicles: { access: ['fleet.manage', 'fleet.track', 'reservations.assign'] },
  getStatement: STATEMENT_CASE,
  getStatementFile: STATEMENT_CASE,
};
