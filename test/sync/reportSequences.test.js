import * as fc from 'fast-check';
import { createTestOrganization } from '../support/organization';
import { listReportVersions } from '../support/reports';
import { FAULTS, startReportSimulation } from './reportSimulation';

const RUN_COUNT = Number(process.env.REPORT_SYNC_RUNS ?? 40);
const SEED = Number(process.env.REPORT_SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 5000;
const REPORT_COUNT = 2;

const reportIndex = fc.nat(REPORT_COUNT - 1);
const formOptions = { isOnline: fc.boolean(), photoChange: fc.constantFrom('none', 'add', 'remove') };

function createStepArbitrary(type, options) {
  return fc.record({ type: fc.constant(type), reportIndex, ...options });
}

const userStep = fc.oneof(
  { weight: 4, arbitrary: createStepArbitrary('save', formOptions) },
  { weight: 1, arbitrary: createStepArbitrary('autosave', formOptions) },
  { weight: 3, arbitrary: createStepArbitrary('editElsewhere') },
  { weight: 2, arbitrary: createStepArbitrary('resolveConflict', { keepsPhoneCopy: fc.boolean() }) },
  { weight: 1, arbitrary: createStepArbitrary('restart') },
);
const sendStep = createStepArbitrary('send', {
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  stepInFlight: fc.option(userStep, { freq: 2 }),
});
const sequence = fc.array(fc.oneof(userStep, sendStep), { minLength: 6, maxLength: 24, size: 'max' });

function expectNoDuplicateOrDraft(model, versions) {
  const phoneTitles = versions
    .map(({ title }) => title)
    .filter((title) => !model.outsideTitles.includes(title));
  expect(phoneTitles).toEqual(model.savedTitles.filter((title) => phoneTitles.includes(title)));
}

/** The phone replaces an edit from elsewhere only after its user has seen that edit. */
function expectNoSilentOverwrite(model, versions) {
  const isOutside = ({ title }) => model.outsideTitles.includes(title);
  const replacedTitles = versions
    .filter((version, index) => isOutside(version) && versions[index + 1] && !isOutside(versions[index + 1]))
    .map(({ title }) => title);
  expect(model.overruledTitles).toEqual(expect.arrayContaining(replacedTitles));
}

function expectTrueConflict(model, entry, versions) {
  expect(entry.edits.at(-1).values).toEqual(model.lastSave);
  expect(model.outsideTitles).toContain(entry.serverReport.title);
  expect(model.overruledTitles).not.toContain(entry.serverReport.title);
  expect(versions.map(({ title }) => title)).not.toContain(model.lastSave.title);
}

function expectDeliveredSave(model, entry, versions) {
  expect(entry.edits).toEqual([]);
  if (!model.lastSave) return;
  const savedVersion = versions.find(({ title }) => title === model.lastSave.title);
  expect(savedVersion).toMatchObject(model.lastSave);
  expect(savedVersion.photos.filter(({ isUploaded }) => !isUploaded)).toEqual([]);
}

async function expectSettledReport(simulation, author, model) {
  if (model.savedTitles.length === 0) return expect(simulation.isOnServer(model)).toBe(false);
  const entry = simulation.getEntry(model);
  const versions = await listReportVersions(author, model.id);

  expectNoDuplicateOrDraft(model, versions);
  expectNoSilentOverwrite(model, versions);
  expect(entry.refusal).toBeNull();
  expect(entry.photos.filter(({ isListed, errorCode }) => isListed || errorCode)).toEqual([]);
  if (entry.hasConflict) expectTrueConflict(model, entry, versions);
  else expectDeliveredSave(model, entry, versions);
}

it(
  'ends every saved edit on the server or in a true conflict, once',
  async () => {
    const { administrator: reviewer, createUser } = await createTestOrganization();
    const author = await createUser('Technician');

    async function checkSequence(steps) {
      const simulation = await startReportSimulation({ author, reviewer, reportCount: REPORT_COUNT });
      for (const step of steps) await simulation.runStep(step);
      await simulation.drainQueue();

      for (const model of simulation.models) await expectSettledReport(simulation, author, model);
      const unsentPhotos = simulation.models.flatMap((model) => simulation.getEntry(model)?.photos ?? []);
      expect(simulation.device.files.listPaths()).toHaveLength(unsentPhotos.length);
    }

    await fc.assert(fc.asyncProperty(sequence, checkSequence), { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
