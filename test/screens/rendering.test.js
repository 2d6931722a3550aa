import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../src/components/Text';
import { runCleanups } from '../support/cleanups';
import { createTestDevice } from '../support/device';
import { createDispatchOrganization } from '../support/dispatchOrganization';
import { pullToRefresh, tapControl, typeInto } from '../support/gestures';
import { launchPhone, waitForStoredText } from '../support/phone';
import { startReport } from '../support/reportForm';
import { createReport } from '../support/reports';
import { createReservation, DESTINATION, PICKUP } from '../support/reservations';

// Every row, marker and field draws a Text, so its calls tell what has rendered.
jest.mock('../../src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/Text').Text),
}));

/** Each list's shortcut on Home, the text of one of its rows, its search field, and its query key. */
const LISTS = [
  ['Reservations', 'R-1001', 'Search address, client or driver', 'reservations'],
  ['Fleet', 'TS 2', 'Search plate, make or model', 'vehicles'],
  ['Reports', 'Pump seal replaced', 'Search reports', 'reports'],
  ['Users', 'Nora Keller', 'Search name or e-mail', 'users'],
  ['Clients', 'Andina Labs', 'Search clients', 'clients'],
  ['Saved addresses', PICKUP.address, 'Search name or address', 'savedAddresses'],
];

let organization;
let movingVehicle;
let storedEntries;

function listRenderedTexts() {
  return Text.mock.calls.map(([{ children }]) => [children].flat().join(''));
}

function countRenders(text) {
  return listRenderedTexts().filter((renderedText) => renderedText.includes(text)).length;
}

async function openList(shortcutName, rowText) {
  await tapControl(shortcutName);
  await screen.findAllByText(new RegExp(rowText));
  expect(countRenders(rowText)).toBeGreaterThan(0);
}

/** The administrator's phone with every list in its stored cache, on a network that never answers. */
async function launchWithoutResponses() {
  const device = createTestDevice();
  for (const [key, value] of storedEntries) await device.storage.setItem(key, value);
  return launchPhone({ user: organization.administrator, device, fault: 'neverRespond' });
}

/** Types one more character. Fake timers keep the search delay and the autosave from elapsing. */
async function recordKeystroke(label) {
  const input = await screen.findByLabelText(label);
  jest.useFakeTimers();
  Text.mockClear();
  await fireEvent.changeText(input, `${input.props.value}a`);
  jest.useRealTimers();
  expect(screen.getByLabelText(label).props.value).toMatch(/a$/);
}

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  organization = await createDispatchOrganization({ mode: 'b2b' });
  const { administrator, createVehicle } = organization;
  movingVehicle = await createVehicle({ position: PICKUP });
  await createVehicle({ position: DESTINATION });
  await administrator.api.post('/clients', { name: 'Andina Labs' });
  await createReservation(administrator);
  await createReport(administrator);

  const { device, restart } = await launchPhone({ user: administrator });
  for (const [shortcutName, rowText, , resourceName] of LISTS) {
    await openList(shortcutName, rowText);
    await waitForStoredText(device.storage, `["${resourceName}","list"`);
    await restart();
  }
  const keys = await device.storage.getAllKeys();
  storedEntries = await Promise.all(keys.map(async (key) => [key, await device.storage.getItem(key)]));
  await runCleanups();
});

beforeEach(() => Text.mockClear());

describe('before any response', () => {
  it('Home renders its figures from the cache', async () => {
    await launchWithoutResponses();

    expect(await screen.findByText('Fleet right now')).toBeVisible();
  });

  it.each(LISTS)('%s renders its rows from the cache', async (shortcutName, rowText) => {
    await launchWithoutResponses();

    await openList(shortcutName, rowText);

    expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
  });
});

describe('a keystroke', () => {
  it.each(LISTS)('in the search of %s renders no row', async (shortcutName, rowText, searchLabel) => {
    await launchWithoutResponses();
    await openList(shortcutName, rowText);

    await recordKeystroke(searchLabel);

    expect(listRenderedTexts()).toEqual([]);
  });

  it.each([
    ['New reservation', 'Notes'],
    ['New report', 'Title'],
  ])('in %s renders its own field only', async (formName, label) => {
    await launchWithoutResponses();
    if (formName === 'New report') await tapControl('Reports');
    await tapControl(formName);
    // The first keystroke also tells the form that it has unsaved input.
    await typeInto(label, 'A');

    await recordKeystroke(label);

    expect(listRenderedTexts().filter((text) => !text.startsWith(label) && text !== ' (optional)')).toEqual(
      [],
    );
  });
});

describe("a report's autosave", () => {
  it('renders no other row of the list behind the form', async () => {
    await launchWithoutResponses();
    await tapControl('Reports');
    await startReport('Gate repaired');
    await tapControl('Save report');
    await screen.findByText('Pending');
    await tapControl('New report');
    Text.mockClear();

    await typeInto('Title', 'Filter changed');
    await waitFor(() => expect(countRenders('Filter changed')).toBeGreaterThan(0));

    expect([countRenders('Gate repaired'), countRenders('Pump seal replaced')]).toEqual([0, 0]);
  });
});

describe('one moved vehicle', () => {
  it('renders no other marker or row of the live map', async () => {
    await launchPhone({ user: organization.administrator });
    await openList('Live map', 'TS 2');
    await tapControl('Show as a list');
    const position = { lastLat: PICKUP.lat + 0.001, lastLng: PICKUP.lng };
    await organization.administrator.api.patch(`/vehicles/${movingVehicle.id}`, position);
    Text.mockClear();

    await pullToRefresh();
    await waitFor(() => expect(countRenders('TS 1')).toBeGreaterThan(0));

    expect(countRenders('TS 2')).toBe(0);
  });
});
