import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { DriveControls } from '../../../../src/features/drive/components/DriveControls';
import { DriveMap } from '../../../../src/features/drive/components/DriveMap';
import { DriveNotices } from '../../../../src/features/drive/components/DriveNotices';
import { ManeuverPanel } from '../../../../src/features/drive/components/ManeuverPanel';
import { JOINING_ZOOM } from '../../../../src/features/drive/components/mapAppearance';
import { PortraitPanels } from '../../../../src/features/drive/components/PortraitPanels';
import { RouteTimeline } from '../../../../src/features/drive/components/RouteTimeline';
import { SpeedDial } from '../../../../src/features/drive/components/SpeedDial';
import { SpeedLimitSign } from '../../../../src/features/drive/components/SpeedLimitSign';
import { StepDistance } from '../../../../src/features/drive/components/StepDistance';
import { StepProgressBar } from '../../../../src/features/drive/components/StepProgressBar';
import { TripProgress } from '../../../../src/features/drive/components/TripProgress';
import { DriveScreen } from '../../../../src/features/drive/screens/DriveScreen';
import { showToast } from '../../../../src/store/toastStore';
import { pressControl } from '../../../support/renderApp';
import {
  renderDrive,
  renderTripPreview,
  waitForRoute,
} from '../../../support/renderTrip';
import {
  buildRoute,
  emitFix,
  getMapProps,
} from '../../../support/tripFixtures';

const COMPONENTS = [
  DriveScreen,
  DriveMap,
  PortraitPanels,
  ManeuverPanel,
  StepDistance,
  StepProgressBar,
  DriveNotices,
  RouteTimeline,
  SpeedDial,
  SpeedLimitSign,
  DriveControls,
  TripProgress,
] as ComponentType[];

/** A render gives the component's root element a new props object. */
function getRenderedProps(component: ComponentType): unknown {
  const [root] = screen.UNSAFE_getByType(component).children;
  return typeof root === 'object' ? root.props : root;
}

async function listRenderedComponents(action: () => Promise<void>) {
  const propsBefore = COMPONENTS.map(getRenderedProps);
  await action();
  return COMPONENTS.filter(
    (component, index) => getRenderedProps(component) !== propsBefore[index],
  ).map(component => component.name);
}

async function renderMovingDrive() {
  const route = buildRoute({
    speed_limits: [{ start_idx: 0, end_idx: 2, limit_mph: 30 }],
  });
  const app = await renderDrive({ respond: () => route });
  await emitFix(app.platform, 5, 5);
  await emitFix(app.platform, 10, 5);
  await emitFix(app.platform, 15, 5);
  return app;
}

test('a fix that changes only the position renders only the map', async () => {
  const { platform } = await renderMovingDrive();

  const names = await listRenderedComponents(() => emitFix(platform, 20, 5));

  expect(names).toEqual(['DriveMap']);
});

test('a fix that also changes the speed renders only the map and the dial', async () => {
  const { platform } = await renderMovingDrive();

  const names = await listRenderedComponents(() => emitFix(platform, 22, 7));

  expect(names).toEqual(['DriveMap', 'SpeedDial']);
});

test('zooms out while the driver has yet to reach the route', async () => {
  const { platform } = await renderTripPreview();
  await waitForRoute();
  await pressControl('Start');

  await emitFix(platform, -100);

  expect(getMapProps().camera).toEqual({ mode: 'follow', zoom: JOINING_ZOOM });
});

test('ends with one press while parked', async () => {
  await renderDrive();

  await pressControl('End drive');

  expect(await screen.findByText('Drive ended')).toBeOnTheScreen();
});

test('asks for a second press of End while moving', async () => {
  await renderMovingDrive();

  await pressControl('End drive');

  expect(screen.getByText('Tap again to end the drive')).toBeOnTheScreen();
});

test('ends on the second press while moving', async () => {
  await renderMovingDrive();

  await pressControl('End drive');
  await pressControl('End drive');

  expect(await screen.findByText('Drive ended')).toBeOnTheScreen();
});

test('withdraws the End confirmation after its timeout', async () => {
  const { platform } = await renderMovingDrive();
  await pressControl('End drive');

  await act(() => platform.clock.advance(4000));

  expect(screen.queryByText('Tap again to end the drive')).toBeNull();
});

test('stays open on a back action', async () => {
  await renderDrive();

  await act(async () =>
    screen.UNSAFE_getByType(DriveScreen).props.navigation.goBack(),
  );

  expect(screen.getByLabelText('End drive')).toBeOnTheScreen();
});

test('ends a route simulation on a back action', async () => {
  await renderTripPreview();
  await waitForRoute();
  await pressControl('Rehearse');

  await act(async () =>
    screen.UNSAFE_getByType(DriveScreen).props.navigation.goBack(),
  );

  expect(screen.queryByLabelText('End rehearsal')).toBeNull();
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('hides a toast left from Route Preview', async () => {
  await renderTripPreview();
  await waitForRoute();
  act(() => showToast('Saved'));

  await pressControl('Start');

  await screen.findByLabelText('End drive');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('reports a weak signal after 10 s without a fix', async () => {
  const { platform } = await renderMovingDrive();

  await act(() => platform.clock.advance(12_000));

  expect(screen.getByText('GPS signal weak')).toBeOnTheScreen();
});

test('shows Mute as a switch that is on once pressed', async () => {
  await renderDrive();

  await pressControl('Mute prompts');

  expect(screen.getByRole('switch', { name: 'Mute prompts' })).toBeChecked();
});
