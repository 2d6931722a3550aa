import { isWithinBounds } from '@redlane/common/map/bounds';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMapAdapters } from '../../../test/support/device/map';
import { renderWithMap } from '../../../test/support/renderWithMap';
import { Text } from '../Text';
import { AppMap, TILE_TIMEOUT_MS } from './AppMap';

const PARIS = { lat: 48.85, lng: 2.35 };
const LYON = { lat: 45.76, lng: 4.83 };

function buildMap(props) {
  return <AppMap points={[PARIS]} fallback={<Text>Fallback</Text>} {...props} />;
}

function isInView(map, point) {
  return isWithinBounds(point, map.fitBounds.mock.lastCall[0]);
}

async function renderUntilTimeout(mapValues) {
  await renderWithMap(buildMap(), { map: Object.assign(createMapAdapters().map, mapValues) });
  await act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("AppMap's camera", () => {
  it('follows its points', async () => {
    const map = await renderWithMap(buildMap());

    await screen.rerender(buildMap({ points: [LYON] }));

    expect(isInView(map, LYON)).toBe(true);
  });

  it('stays still for equal points', async () => {
    const map = await renderWithMap(buildMap());

    await screen.rerender(buildMap({ points: [{ ...PARIS }] }));

    expect(map.fitBounds).toHaveBeenCalledTimes(1);
  });

  it('stays where the user moved it', async () => {
    const map = await renderWithMap(buildMap());
    await fireEvent(screen.getByTestId('map'), 'gesture');

    await screen.rerender(buildMap({ points: [LYON] }));

    expect(isInView(map, LYON)).toBe(false);
  });

  it('follows again when recenterKey changes', async () => {
    const map = await renderWithMap(buildMap());
    await fireEvent(screen.getByTestId('map'), 'gesture');

    await screen.rerender(buildMap({ points: [LYON], recenterKey: 1 }));

    expect(isInView(map, LYON)).toBe(true);
  });
});

describe("AppMap's fallback", () => {
  it('replaces a map that is unavailable, which never mounts', async () => {
    await renderUntilTimeout({ isAvailable: () => false });

    expect(screen.getByText('Fallback')).toBeVisible();
    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  it('stays hidden when the tiles load', async () => {
    await renderUntilTimeout({ canLoadTiles: true });

    expect(screen.queryByText('Fallback')).toBeNull();
  });

  it('appears when the tiles time out', async () => {
    await renderUntilTimeout({ canLoadTiles: false });

    expect(screen.getByText('Fallback')).toBeVisible();
  });

  it('disappears when the tiles come late', async () => {
    await renderUntilTimeout({ canLoadTiles: false });

    await act(() => screen.getByTestId('map', { includeHiddenElements: true }).props.onTilesLoad());

    expect(screen.queryByText('Fallback')).toBeNull();
  });
});
