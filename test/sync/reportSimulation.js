import { randomUUID } from 'node:crypto';
import { ApiError } from '@redlane/common/api/ApiError';
import { createConnectionStore } from '../../src/stores/connectionStore';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createEntryStorage } from '../../src/sync/entryStorage';
import { findNewestServerReport } from '../../src/sync/reports/mergeReports';
import { createReportSync } from '../../src/sync/reports/reportSync';
import { createTestDevice } from '../support/device';
import { buildReportInput, editReport } from '../support/reports';

const FAULT_ERRORS = {
  lostRequest: new ApiError(null, { code: 'network_error', message: 'Injected' }),
  lostResponse: new ApiError(null, { code: 'timeout', message: 'Injected' }),
  serverError: new ApiError(500, { code: 'internal_error', message: 'Injected' }),
  serverErrorAfterCommit: new ApiError(503, { code: 'database_unavailable', message: 'Injected' }),
  unauthorized: new ApiError(401, { code: 'session_expired', message: 'Injected' }),
};
const COMMITTING_FAULTS = ['lostResponse', 'serverErrorAfterCommit'];
export const FAULTS = Object.keys(FAULT_ERRORS);

/** What the test knows of one report, apart from the queue. Every save has a title of its own. */
function createReportModel() {
  return { id: randomUUID(), lastSave: null, savedTitles: [], outsideTitles: [], overruledTitles: [] };
}

/** The report queue of one phone against the real server, driven one request at a time. */
export async function startReportSimulation({ author, reviewer, reportCount }) {
  const device = createTestDevice();
  const models = Array.from({ length: reportCount }, createReportModel);
  const modelsOnServer = new Set();
  let nextRequest = {};
  let titleCount = 0;
  let queue = null;

  const getEntry = ({ id }) => queue.store.getState().entries[id];
  const createTitle = (prefix) => `${prefix} ${(titleCount += 1)}`;
  const fetchReport = (model) => (modelsOnServer.has(model) ? author.api.get(`/reports/${model.id}`) : null);

  async function sendRequest(path, ...requestArguments) {
    const { fault, runInFlight } = nextRequest;
    nextRequest = {};
    if (fault && !COMMITTING_FAULTS.includes(fault)) throw FAULT_ERRORS[fault];
    const [result] = await Promise.allSettled([author.api.put(path, ...requestArguments)]);
    modelsOnServer.add(models.find(({ id }) => path.includes(id)));
    await runInFlight?.();
    if (fault) throw FAULT_ERRORS[fault];
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  }

  async function restartPhone() {
    queue?.stop();
    queue = await createReportSync({
      userId: author.id,
      apiClient: { put: sendRequest },
      device,
      queryClient: { invalidateQueries() {} },
      sessionStore: createSessionStore(),
      connectionStore: createConnectionStore(),
      entryStorage: createEntryStorage(device.storage, `user:${author.id}`),
      requestSync() {},
    });
  }

  /** Fills the form as the screen does, from the phone's input or else from the server's newest known copy. */
  async function fillForm(model, title, { isOnline, photoChange }) {
    const entry = getEntry(model);
    const revision = entry?.draft ?? entry?.edits.at(-1);
    const baseReport = revision
      ? null
      : findNewestServerReport(entry, isOnline ? await fetchReport(model) : null);
    if (baseReport) model.overruledTitles.push(baseReport.title);
    const photoIds = [...((revision?.values ?? baseReport)?.photoIds ?? [])];
    if (photoChange === 'remove') photoIds.pop();
    if (photoChange === 'add' && photoIds.length < 10) {
      photoIds.push(...(await queue.importPhotos(model.id, 'camera')));
    }
    return buildReportInput({ title, photoIds }, baseReport);
  }

  const steps = {
    restart: restartPhone,
    async save(model, step) {
      const input = await fillForm(model, createTitle('Saved'), step);
      await queue.saveReport(model.id, input);
      model.lastSave = input.values;
      model.savedTitles.push(input.values.title);
    },
    autosave: async (model, step) =>
      queue.saveDraft(model.id, await fillForm(model, createTitle('Draft'), step)),
    async editElsewhere(model) {
      if (!modelsOnServer.has(model)) return;
      const { title } = await editReport(reviewer, model.id, { title: createTitle('Outside') });
      model.outsideTitles.push(title);
    },
    async resolveConflict(model, { keepsPhoneCopy }) {
      if (!getEntry(model)?.hasConflict) return;
      model.overruledTitles.push(getEntry(model).serverReport.title);
      await (keepsPhoneCopy ? queue.keepPhoneCopy(model.id) : queue.keepServerCopy(model.id));
      if (!keepsPhoneCopy) model.lastSave = null;
    },
    async send(_, { fault, stepInFlight }) {
      nextRequest = { fault, runInFlight: stepInFlight && (() => runStep(stepInFlight)) };
      await queue.sendNext().catch((error) => expect(Object.values(FAULT_ERRORS)).toContain(error));
      nextRequest = {};
      // A 401 ends the session, and signing in opens the queue again.
      if (fault === 'unauthorized') await restartPhone();
    },
  };

  function runStep(step) {
    return steps[step.type](models[step.reportIndex], step);
  }

  /** Restarts, then sends without faults until nothing is left. */
  async function drainQueue() {
    await restartPhone();
    let hasSent = true;
    while (hasSent) hasSent = await queue.sendNext();
  }

  await restartPhone();
  return { device, models, getEntry, runStep, drainQueue, isOnServer: (model) => modelsOnServer.has(model) };
}
