import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createReport, editReport } from '../support/reportFixtures.js';
import { captureTypes, createTeam, readInbox } from './fixtures.js';

const TO_DISPATCHERS = { administrator: ['incident_reported'], dispatcher: ['incident_reported'] };

const changeReport = (editor, report, changes) => requireSuccess(editReport(editor, report, changes));

describe('an incident report', () => {
  it('goes to the dispatchers who may read it', async () => {
    const team = await createTeam();
    const dispatcherWithoutReports = await team.createUser({ privileges: ['reservations.assign'] });

    const types = await captureTypes(team, () => createReport(team.driver, { type: 'incident' }), {
      dispatcherWithoutReports,
    });

    expect(types).toEqual(TO_DISPATCHERS);
  });

  it('names its title and author, and opens the report', async () => {
    const { driver, dispatcher } = await createTeam();

    const { id } = await createReport(driver, { type: 'incident', title: 'Flat tyre' });

    expect(await readInbox(dispatcher)).toMatchObject([
      {
        items: [{ report: { id, title: 'Flat tyre', authorName: 'Ana Driver' } }],
        target: { recordType: 'report', recordId: id },
      },
    ]);
  });

  it('is not announced to the dispatcher who wrote it', async () => {
    const team = await createTeam();

    const types = await captureTypes(team, () => createReport(team.dispatcher, { type: 'incident' }));

    expect(types).toEqual({ administrator: ['incident_reported'] });
  });

  it('is announced when a note is edited into one, and not before', async () => {
    const team = await createTeam();

    const types = await captureTypes(team, async () => {
      const note = await createReport(team.driver, { type: 'note' });
      await changeReport(team.driver, note, { type: 'incident' });
    });

    expect(types).toEqual(TO_DISPATCHERS);
  });

  it('is not announced again when it is synced twice, edited, or changed to a note and back', async () => {
    const team = await createTeam();
    const incident = await createReport(team.driver, { type: 'incident' });

    const types = await captureTypes(team, async () => {
      await changeReport(team.driver, incident, { version: 0 });
      const editedIncident = await changeReport(team.driver, incident, { body: 'More detail' });
      const note = await changeReport(team.driver, editedIncident, { type: 'note' });
      await changeReport(team.driver, note, { type: 'incident' });
    });

    expect(types).toEqual({});
  });
});
