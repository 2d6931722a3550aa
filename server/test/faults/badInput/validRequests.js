import { randomUUID } from 'node:crypto';
import { ACCESS_CASES } from '../../access/cases/index.js';
import { createScenario } from '../../access/scenario.js';
import { generateEmail, NEW_PASSWORD } from '../../accounts/fixtures.js';
import { requireSuccess } from '../../support/apiClient.js';
import { openApiDocument } from '../../support/contract.js';
import { createImage, createReport } from '../../support/reportFixtures.js';
import { TEST_PASSWORD } from '../../support/testOrganization.js';

const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];

function resolveReferences(value) {
  if (typeof value !== 'object' || value === null) return value;
  if (value.$ref) return resolveReferences(openApiDocument.components.schemas[value.$ref.split('/').at(-1)]);
  if (Array.isArray(value)) return value.map(resolveReferences);
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, resolveReferences(child)]));
}

/** The document's operations, with their schemas in place of references. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, tags, parameters, requestBody }]) => ({
    ...resolveReferences({ parameters, requestBody }),
    operationId,
    tag: tags[0],
    method,
    path,
  })),
);

/** A vehicle export has every column that an import reads. */
async function exportVehicleFiles(caller) {
  const { text } = await caller.get('/exports/vehicles', { format: 'csv' });
  return [Buffer.from(text), await requireSuccess(caller.get('/exports/vehicles', { format: 'xlsx' }))];
}

/** For these operations the access walk has no request, or one that exercises little of the handler. */
async function buildOwnRequests({ administrator, driver, invitedUser, activeTrip, createUser }) {
  const invite = await requireSuccess(administrator.post(`/users/${invitedUser.id}/invite`));
  const link = await requireSuccess(administrator.post(`/reservations/${activeTrip.id}/tracking-link`));
  const report = await createReport(driver, { photoIds: [randomUUID()] });
  const images = await Promise.all(
    IMAGE_FORMATS.map((format) => createImage(32, 24).toFormat(format).toBuffer()),
  );
  const founder = await createUser({ orgId: null, profileId: null });
  return {
    signUp: [{ body: { displayName: 'Ana Silva', email: generateEmail(), password: NEW_PASSWORD } }],
    signIn: [{ body: { email: driver.email, password: TEST_PASSWORD } }],
    requestPasswordReset: [{ body: { email: driver.email } }],
    setPassword: [{ body: { code: invite.code, password: NEW_PASSWORD } }],
    changePassword: [{ body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } }],
    createOrganization: [{ caller: founder, body: { name: 'Acme', mode: 'b2b', timeZone: 'Europe/Paris' } }],
    importVehicles: (await exportVehicleFiles(administrator)).map((body) => ({ body })),
    getTrackedTrip: [{ params: { token: link.token } }],
    uploadPhoto: images.map((body) => ({ params: { id: report.id, photoId: report.photoIds[0] }, body })),
  };
}

/** The access walk's scenario, and for each operation the requests that succeed in it, each with its `caller`. */
export async function createValidRequests() {
  const scenario = await createScenario();
  const ownRequests = await buildOwnRequests(scenario);

  function listValidRequests({ operationId }) {
    const { caller = 'administrator', buildRequest } = ACCESS_CASES[operationId];
    const requests = ownRequests[operationId] ?? [buildRequest?.(scenario)];
    return requests.map((request) => ({ caller: scenario[caller], ...request }));
  }

  return { scenario, listValidRequests };
}
