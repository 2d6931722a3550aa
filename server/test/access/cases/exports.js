export const EXPORT_CASES = {
  exportVehicles: { access: ['fleet.manage', 'fleet.track', 'reservations.assign'] },
};
