import { AUDITED_FIELD_VALUES, EVENT_TYPE_VALUES, RECORD_TYPE_VALUES } from '../api/generated/constants';
import { createTranslator } from '../locales/translator';
import { describeEvent } from './activity';
import { createFormatters } from './formatters';

const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };

function describeLines(type, field, previousValue, newValue) {
  const event = { type, actorName: 'Nora', changes: [{ field, previousValue, newValue }] };
  return describeEvent(locale, event).lines.map(({ label, previousText, text }) => [
    label,
    previousText,
    text,
  ]);
}

describe('the activity texts', () => {
  it.each([
    ['events', EVENT_TYPE_VALUES],
    ['fields', AUDITED_FIELD_VALUES],
    ['recordTypes', RECORD_TYPE_VALUES],
  ])("cover all of the API's %s", (group, values) => {
    expect(values.filter((value) => t(`activity.${group}.${value}`).startsWith('[missing'))).toEqual([]);
  });
});

describe('describeEvent', () => {
  it('names the API key that the actor used', () => {
    const event = { type: 'vehicle.created', actorName: 'Ana', apiKeyName: 'Payroll', changes: [] };

    expect(describeEvent(locale, event).actorText).toBe('by Ana, through the key Payroll');
  });

  it.each([
    ['status', 'assigned', 'in_progress', ['Status', 'Assigned', 'In progress']],
    ['active', true, false, ['Status', 'Active', 'Deactivated']],
    ['isDriver', false, true, ['Driver', 'No', 'Yes']],
    ['mode', 'internal', 'b2b', ['Mode', 'Internal', 'Business-to-business']],
    ['fuel', 'diesel', 'electric', ['Fuel', 'Diesel', 'Electric']],
    ['purpose', 'pickup', 'mission', ['Purpose', 'Pickup', 'Mission']],
    ['assignMode', 'auto', 'manual', ['Assignment', 'Automatic', 'Manual']],
    ['type', 'note', 'incident', ['Type', 'Note', 'Incident']],
    ['year', 2023, 2024, ['Year', '2023', '2024']],
    ['mileageKm', 0, 12500, ['Mileage', '0 km', '12,500 km']],
    ['nextServiceDate', '2027-06-01', null, ['Next service', '1 Jun 2027', 'None']],
    ['startAt', null, '2020-05-31T22:30:00Z', ['Start', null, 'Mon 1 Jun 2020 00:30']],
  ])('words a change of %s', (field, previousValue, newValue, expectedLine) => {
    expect(describeLines('vehicle.updated', field, previousValue, newValue)).toEqual([expectedLine]);
  });

  it('names only the privileges that differ', () => {
    const previousValue = ['reservations.create', 'fleet.track'];
    const newValue = ['reservations.create', 'reports.write'];

    expect(describeLines('profile.updated', 'privileges', previousValue, newValue)).toEqual([
      ['Granted', null, 'Write reports'],
      ['Removed', null, 'Follow vehicles'],
    ]);
  });

  it('gives the last values of a deleted record', () => {
    expect(describeLines('profile.deleted', 'name', 'Intern', null)).toEqual([['Name', null, 'Intern']]);
  });

  it('leaves out the empty fields of a new record', () => {
    expect(describeLines('reservation.created', 'notes', null, '')).toEqual([]);
  });

  it('shows no raw code for the event of a newer server', () => {
    const changes = [{ field: 'axleCount', previousValue: 1, newValue: 2 }];

    expect(describeEvent(locale, { type: 'trailer.hitched', actorName: null, changes })).toMatchObject({
      title: 'Changed',
      actorText: 'automatically',
      lines: [],
    });
  });
});
