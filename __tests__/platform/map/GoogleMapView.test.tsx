import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { mapHandle, Marker, Polyline } from 'react-native-maps';
import { GoogleMapView } from '../../../src/platform/map/GoogleMapView';
import { mapColors } from '../../../src/shared/constants/theme';

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const handle = { setCamera: jest.fn(), animateCamera: jest.fn() };
  function FakeGoogleMap({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: FakeGoogleMap,
    mapHandle: handle,
    Marker: () => null,
    Polyline: () => null,
  };
});

const POINT = { lat: 50.7, lng: -1.3 };
const FOLLOW_CAMERA = { mode: 'follow', zoom: 17 };
const DEFAULT_PROPS = {
  camera: FOLLOW_CAMERA,
  vehicle: { point: POINT, headingDeg: 0 },
  padding: { top: 100, right: 0, bottom: 100, left: 0 },
  theme: 'night',
  accessibilityLabel: 'Map',
  isInteractive: false,
};

async function renderMap(props = {}, { isReady = true } = {}) {
  const createMap = changes => (
    <GoogleMapView {...DEFAULT_PROPS} {...props} {...changes} />
  );
  render(createMap());
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
  await act(
    async () => isReady && screen.getByTestId('map').props.onMapReady(),
  );
  return changes => screen.rerender(createMap(changes));
}

const createVehicleAt = lat => ({
  vehicle: { point: { ...POINT, lat }, headingDeg: 0 },
});
const getCameraLatitude = () =>
  mapHandle.setCamera.mock.lastCall[0].center.latitude;
const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

test('makes no camera call before the map is ready', async () => {
  await renderMap({}, { isReady: false });
  expect(mapHandle.setCamera).not.toHaveBeenCalled();
});

test('follows the vehicle pitched and heading-up', async () => {
  await renderMap({ vehicle: { point: POINT, headingDeg: 120 } });
  expect(mapHandle.setCamera).toHaveBeenLastCalledWith({
    center: { latitude: 50.7, longitude: -1.3 },
    zoom: 17,
    heading: 120,
    pitch: 45,
  });
});

test('is halfway to a new fix after half a second', async () => {
  const updateMap = await renderMap();
  updateMap(createVehicleAt(50.7002));
  advanceTimers(500);
  expect(getCameraLatitude()).toBeCloseTo(50.7001, 5);
});

test('stops drawing frames once it reaches the fix', async () => {
  const updateMap = await renderMap();
  updateMap(createVehicleAt(50.7002));
  advanceTimers(1100);
  mapHandle.setCamera.mockClear();
  advanceTimers(1000);
  expect(mapHandle.setCamera).not.toHaveBeenCalled();
});

test('jumps to a distant fix', async () => {
  const updateMap = await renderMap();
  updateMap(createVehicleAt(50.8));
  expect(getCameraLatitude()).toBe(50.8);
});

test('jumps to each fix under Reduce Motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const updateMap = await renderMap();
  updateMap(createVehicleAt(50.7002));
  expect(getCameraLatitude()).toBe(50.7002);
});

test('makes no camera call in the background', async () => {
  const updateMap = await renderMap();
  updateMap(createVehicleAt(50.7002));
  setAppState('background');
  mapHandle.setCamera.mockClear();
  updateMap(createVehicleAt(50.7004));
  advanceTimers(2000);
  expect(mapHandle.setCamera).not.toHaveBeenCalled();
});

test('jumps to the latest fix on return from the background', async () => {
  const updateMap = await renderMap();
  setAppState('background');
  updateMap(createVehicleAt(50.7004));
  setAppState('active');
  expect(getCameraLatitude()).toBe(50.7004);
});

test.each([
  [{ mode: 'fit', points: [POINT] }, 2],
  [{ mode: 'center', center: POINT, zoom: 15 }, 1],
])(
  'applies %j %d time(s) across a padding change',
  async (camera, expectedCount) => {
    const updateMap = await renderMap({ camera });
    updateMap({ padding: { top: 100, right: 0, bottom: 300, left: 0 } });
    expect(mapHandle.animateCamera).toHaveBeenCalledTimes(expectedCount);
  },
);

test('applies the camera again when Android recreates the map', async () => {
  await renderMap({ camera: { mode: 'center', center: POINT, zoom: 15 } });
  act(() => screen.getByTestId('map').props.onMapReady());
  expect(mapHandle.animateCamera).toHaveBeenCalledTimes(2);
});

test('draws the route above the alternative', async () => {
  await renderMap({
    routeLine: [POINT, POINT],
    alternativeLine: [POINT, POINT],
  });
  const [bottomLine] = screen
    .UNSAFE_getAllByType(Polyline)
    .sort((first, second) => first.props.zIndex - second.props.zIndex);
  expect(bottomLine.props.strokeColor).toBe(mapColors.night.alternativeRoute);
});

test('stops tracking marker artwork once it has rendered', async () => {
  await renderMap({
    markers: [{ id: 'end', kind: 'destination', point: POINT }],
  });
  advanceTimers(500);
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test('restyles the map when the theme changes', async () => {
  const updateMap = await renderMap();
  updateMap({ theme: 'day' });
  expect(screen.getByTestId('map').props.customMapStyle[0].stylers).toEqual([
    { color: mapColors.day.land },
  ]);
});

test('hides shops and turns off gestures while driving', async () => {
  await renderMap();
  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    customMapStyle: expect.arrayContaining([
      {
        featureType: 'poi',
        elementType: 'labels',
        stylers: [{ visibility: 'off' }],
      },
    ]),
  });
});
