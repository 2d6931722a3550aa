import { randomUUID } from 'node:crypto';

const FLEET_MANAGERS = ['fleet.manage'];
const USER_MANAGERS = ['users.manage'];

// Each file also names a record of the scenario, which an outsider's import must not update.
function buildVehicleFile({ vehicle }) {
  return { body: Buffer.from(`Plate,Seats\n${vehicle.plate},4`) };
}

function buildUserFile({ driver }) {
  return {
    body: Buffer.from(`E-mail,Name,Profile\n${driver.email},Ana,\n${randomUUID()}@example.com,Ben,Driver`),
  };
}

export const IMPORT_CASES = {
  importVehicles: {
    access: FLEET_MANAGERS,
    buildRequest: buildVehicleFile,
    outsiderBody: { updatedCount: 0 },
  },
  inspectVehicleFile: { access: FLEET_MANAGERS, buildRequest: buildVehicleFile },
  getVehicleTemplate: { access: FLEET_MANAGERS },
  importUsers: { access: USER_MANAGERS, buildRequest: buildUserFile, outsiderBody: { updatedCount: 0 } },
  inspectUserFile: { access: USER_MANAGERS, buildRequest: buildUserFile },
  getUserTemplate: { access: USER_MANAGERS },
};
