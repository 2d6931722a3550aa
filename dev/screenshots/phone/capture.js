import { DEMO_LOGINS } from '../../organization/users.js';
import { EMPTY_ORGANIZATION_LOGIN } from '../backend.js';
import { createTextLookup } from '../texts.js';
import { openPreviewPage } from './previewPage.js';
import { buildStoredItems } from './storedItems.js';

// A page load costs several times more than a launch of the app, so each worker's page serves the next capture.
const idlePreviews = [];

/** An open page keeps connections that would delay the server's shutdown. */
export function closePreviewPages() {
  return Promise.all(idlePreviews.splice(0).map(({ page }) => page.context().close()));
}

function selectLogin(
  { login = DEMO_LOGINS.administrator, emptyLogin = EMPTY_ORGANIZATION_LOGIN },
  { state },
) {
  return state === 'empty' ? emptyLogin : login;
}

function createTools(preview, api, variant) {
  const { page, waitUntilLoaded } = preview;
  const t = createTextLookup(variant.language);
  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name }).filter({ visible: true }).first();

  return {
    api,
    page,
    t,
    waitUntilLoaded,
    tapControl: (name, role) => findControl(name, role).click(),
    typeInto: (label, text) => findControl(label, 'textbox').fill(text),
  };
}

async function openScene(preview, { sessions }, scene, variant) {
  const login = selectLogin(scene, variant);
  const tools = createTools(preview, login && sessions.getClient(login), variant);
  const session = login && { token: await sessions.getToken(login), account: await tools.api.get('/me') };
  const reportEntries = variant.state === 'empty' ? [] : await scene.getReportEntries?.(tools);
  const params = scene.params ?? (await scene.getParams?.(tools));

  await preview.launchApp(variant, buildStoredItems({ language: variant.language, session, reportEntries }));
  await preview.navigate(scene.screen, params);
  await scene.interact?.(tools);
  await preview.waitUntilLoaded();
  if (variant.state === 'offline') {
    await preview.page.context().setOffline(true);
    await preview.waitUntilLoaded();
  }
  if (variant.state === 'filled' && !scene.interact && !scene.isPaged) await preview.fitContent();

  const screenName = await preview.getScreenName();
  if (screenName !== scene.screen)
    throw new Error(`Expected the screen ${scene.screen}, found ${screenName}`);
}

/**
 * Writes one screenshot to `filePath`, also of a scene that failed, and resolves to the problems met.
 *
 * A scene has a `name`, `variants` and the `screen` that it opens, and optionally:
 * - `login`: the demo administrator by default, null when signed out;
 * - `emptyLogin`, for the empty state: the administrator of a new organization by default;
 * - the route's `params`, or `getParams(tools)` when they depend on a record;
 * - `getReportEntries(tools)`, the unsent reports that the phone holds at launch;
 * - `isPaged`, for a list that has no end to capture and shows its first screenful;
 * - `interact(tools)`, which leads from the screen to what is captured, such as a sheet.
 * `tools` is `{ api, page, t, waitUntilLoaded, tapControl, typeInto }`, where `api` is a client of the login.
 */
export async function capturePhoneScene(environment, scene, variant, filePath) {
  const preview = idlePreviews.pop() ?? (await openPreviewPage(environment));
  const problems = [];
  const addProblem = (error) => problems.push(error.message);

  await openScene(preview, environment.backend, scene, variant).catch(addProblem);
  await preview.page.screenshot({ path: filePath, animations: 'disabled' }).catch(addProblem);
  problems.push(...preview.takeProblems());
  idlePreviews.push(preview);
  return problems;
}
