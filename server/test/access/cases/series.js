import { buildSeries } from '../../support/seriesFixtures.js';

const EDITORS = ['reservations.assign', 'reservations.create'];

function buildOccurrenceAction({ occurrence }, body) {
  return { params: { id: occurrence.id }, body: { version: occurrence.version, ...body } };
}

export const SERIES_CASES = {
  createSeries: {
    access: ['reservations.create'],
    buildRequest: () => ({ body: buildSeries({ assignMode: 'manual' }) }),
  },
  updateFollowingOccurrences: {
    access: EDITORS,
    buildRequest: (scenario) => buildOccurrenceAction(scenario, { notes: 'Edited' }),
  },
  cancelFollowingOccurrences: {
    access: EDITORS,
    buildRequest: (scenario) => buildOccurrenceAction(scenario, { reason: 'Ill' }),
  },
};
