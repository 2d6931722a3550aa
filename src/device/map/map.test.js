import { darkTheme, lightTheme } from '@redlane/common/theme';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { mockHandle } from 'react-native-maps';
import { MARKER_DRAW_DELAY_MS } from './MapMarker';
import { mapAdapters } from '.';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const handle = { fitToCoordinates: jest.fn(), redraw: jest.fn() };
  const createNativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => handle);
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createNativeView('map'),
    Marker: createNativeView('marker'),
    Polyline: createNativeView('line'),
    PROVIDER_GOOGLE: 'google',
    mockHandle: handle,
  };
});

const { isAvailable, MapView, MapMarker, MapLine } = mapAdapters.map;
const BOUNDS = { west: 2, south: 48, east: 3, north: 49 };
const POINT = { lat: 48.5, lng: 2.5 };
const COORDINATE = { latitude: 48.5, longitude: 2.5 };
const isAndroid = Platform.OS === 'android';

function setBuild({ isExpoGo = false, hasGoogleMapsKey = false }) {
  Constants.executionEnvironment = isExpoGo ? 'storeClient' : 'standalone';
  Constants.expoConfig = { extra: { hasGoogleMapsKey } };
}

async function renderMap(props) {
  const callbacks = {
    onReady: jest.fn(),
    onTilesLoad: jest.fn(),
    onPress: jest.fn(),
    onGesture: jest.fn(),
    onBoundsChange: jest.fn(),
  };
  await render(<MapView theme={lightTheme} initialBounds={BOUNDS} isInteractive {...callbacks} {...props} />);
  return { ...callbacks, nativeMap: screen.getByTestId('map') };
}

function buildMarker(props) {
  return <MapMarker point={POINT} height={60} anchorY={15} appearanceKey="available" {...props} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setBuild({ hasGoogleMapsKey: true });
});

afterEach(() => jest.useRealTimers());

describe('the native map', () => {
  it('needs a key on Android only', () => {
    setBuild({ hasGoogleMapsKey: false });

    expect(isAvailable()).toBe(!isAndroid);
  });

  it('needs no key in Expo Go', () => {
    setBuild({ isExpoGo: true });

    expect(isAvailable()).toBe(true);
  });

  it("uses Apple's map in Expo Go on iOS, which has no Google map", async () => {
    setBuild({ isExpoGo: true, hasGoogleMapsKey: true });

    const { nativeMap } = await renderMap();

    expect(nativeMap.props.provider).toBe(isAndroid ? 'google' : undefined);
  });

  it("waits for the tiles on Google's map only", async () => {
    setBuild({ isExpoGo: true });
    const { nativeMap, onTilesLoad } = await renderMap();

    await fireEvent(nativeMap, 'mapReady');

    expect(onTilesLoad).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it('is ready only once it has a size', async () => {
    const { nativeMap, onReady } = await renderMap();
    await fireEvent(nativeMap, 'mapReady');
    expect(onReady).not.toHaveBeenCalled();

    await fireEvent(nativeMap, 'layout', { nativeEvent: { layout: { width: 390, height: 200 } } });

    expect(onReady).toHaveBeenCalled();
  });

  it("reports Google's tiles", async () => {
    const { nativeMap, onTilesLoad } = await renderMap();

    await fireEvent(nativeMap, 'mapLoaded');

    expect(onTilesLoad).toHaveBeenCalled();
  });

  it('takes the dark colours', async () => {
    const { nativeMap } = await renderMap({ theme: darkTheme });

    expect(nativeMap.props.userInterfaceStyle).toBe('dark');
    expect(nativeMap.props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: darkTheme.mapColors.water }],
    });
  });

  it('opens on the initial bounds', async () => {
    const { nativeMap } = await renderMap();

    expect(nativeMap.props.initialRegion).toEqual({ ...COORDINATE, latitudeDelta: 1, longitudeDelta: 1 });
  });

  it('fits bounds by their corners', async () => {
    const ref = createRef();
    await renderMap({ ref });

    ref.current.fitBounds(BOUNDS, { isAnimated: true });

    const corners = [
      { latitude: 48, longitude: 2 },
      { latitude: 49, longitude: 3 },
    ];
    expect(mockHandle.fitToCoordinates).toHaveBeenCalledWith(corners, { animated: true });
  });

  it('reports the bounds after a move, which is not always a gesture', async () => {
    const { nativeMap, onBoundsChange, onGesture } = await renderMap();

    const region = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 1 };
    await fireEvent(nativeMap, 'regionChangeComplete', region, { isGesture: false });

    expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
    expect(onGesture).not.toHaveBeenCalled();
  });

  it('reports a tap on the map but not one on a marker', async () => {
    const { nativeMap, onPress } = await renderMap();

    await fireEvent.press(nativeMap, { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });
    await fireEvent.press(nativeMap, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress.mock.calls).toEqual([[POINT]]);
  });
});

describe('a native marker', () => {
  it("has the same anchor on Google's and Apple's map", async () => {
    await render(buildMarker());

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.5, y: 0.25 },
      centerOffset: { x: 0, y: 15 },
    });
  });

  it('stops tracking its view once it is drawn, and does not resume for a move', async () => {
    await render(buildMarker());
    await act(() => jest.advanceTimersByTime(MARKER_DRAW_DELAY_MS));

    await screen.rerender(buildMarker({ point: { lat: 48.6, lng: 2.6 } }));

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  });

  it('is drawn again when its appearance changes', async () => {
    await render(buildMarker());
    await act(() => jest.advanceTimersByTime(MARKER_DRAW_DELAY_MS));

    await screen.rerender(buildMarker({ appearanceKey: 'in_use' }));
    await act(() => jest.advanceTimersByTime(MARKER_DRAW_DELAY_MS));

    expect(mockHandle.redraw).toHaveBeenCalledTimes(2);
  });
});

describe('a native line', () => {
  it('gives Android its dashes in pixels', async () => {
    await render(<MapLine points={[POINT, POINT]} color="#2563EB" width={3} isDashed />);

    const scale = isAndroid ? PixelRatio.get() : 1;
    expect(screen.getByTestId('line').props.lineDashPattern).toEqual([8 * scale, 6 * scale]);
  });
});
