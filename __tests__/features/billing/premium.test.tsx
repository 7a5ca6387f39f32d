import { act, screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';
import { createErrorResponse } from '../../support/fakeServer';
import { pressControl, renderApp } from '../../support/renderApp';

const SUBSCRIPTION = { store: 'app_store', proof: 'signed' } as const;

async function openPaywall(outcome = 'succeed', options = {}) {
  const app = await renderApp(options);
  app.platform.billing.outcome = outcome;
  await pressControl('Settings');
  await pressControl(/^Steadyway Premium/);
  return app;
}

const LEVEL_AVAILABILITY = [
  { level: 4, has_roads_nearby: true },
  { level: 5, has_roads_nearby: false },
];

function openPaywallWithAvailability(handleRequest) {
  return openPaywall('succeed', {
    arrange({ server }) {
      server.addRoute('GET /route/coverage', () => ({
        center: { lat: 50.7, lng: -1.3 },
      }));
      server.addRoute('GET /route/practice/availability', handleRequest);
    },
  });
}

const waitUntilPurchaseEnabled = () =>
  waitFor(() => expect(screen.getByLabelText('Purchase')).toBeEnabled());

async function purchaseMonthly() {
  await waitUntilPurchaseEnabled();
  await pressControl(/^Monthly/);
  await pressControl('Purchase');
}

describe('the Paywall', () => {
  it('finishes the chosen purchase once the server has verified it', async () => {
    const { platform, account } = await openPaywall();

    await purchaseMonthly();

    await screen.findByText('Premium is yours');
    expect(platform.billing.finishedPurchases).toMatchObject([
      { proof: `uk.steadyway.premium.monthly:${account.profile.id}` },
    ]);
  });

  it('selects the locked voice that led to the purchase', async () => {
    const { account } = await renderApp();
    await pressControl('Settings');
    await pressControl(/^Glen/);

    await purchaseMonthly();

    await waitFor(() => expect(account.profile.voice_id).toBe('glen'));
  });

  it('grants and finishes nothing that the server refuses', async () => {
    const { platform, server } = await openPaywall();
    server.addRoute('POST /billing/verify', () =>
      createErrorResponse(409, 'purchase_owned_by_another_account'),
    );

    await purchaseMonthly();

    expect(await screen.findByText(/another Steadyway account/)).toBeVisible();
    expect(platform.billing.finishedPurchases).toEqual([]);
  });

  it('verifies again by itself when the first attempt fails', async () => {
    const { server } = await openPaywall();
    const restoreRoute = server.addRoute('POST /billing/verify', () => {
      restoreRoute();
      return createErrorResponse(503, 'service_unavailable');
    });

    await purchaseMonthly();

    expect(await screen.findByText('Premium is yours')).toBeVisible();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { platform } = await openPaywall('pending');
    await purchaseMonthly();
    await screen.findByText(/waiting for approval/);

    await act(() => platform.billing.approvePendingPurchase());

    expect(await screen.findByText('Premium is yours')).toBeVisible();
  });

  it('says when a purchase fails', async () => {
    await openPaywall('fail');

    await purchaseMonthly();

    expect(await screen.findByText(/didn’t go through/)).toBeVisible();
  });

  it('says when the store is unavailable', async () => {
    await openPaywall('unavailable');

    expect(
      await screen.findByText('Purchases unavailable, try later'),
    ).toBeVisible();
  });

  it('restores a subscription from the store', async () => {
    const { platform } = await openPaywall();
    platform.billing.subscription = SUBSCRIPTION;

    await pressControl('Restore purchases');

    expect(await screen.findByText('Premium is yours')).toBeVisible();
  });

  it('names a level that has no roads nearby', async () => {
    await openPaywallWithAvailability(() => LEVEL_AVAILABILITY);

    expect(
      await screen.findByText(/for level 5 \(motorways\)\./),
    ).toBeVisible();
  });

  it('disables Purchase until the nearby roads have been checked', async () => {
    let sendAvailability;
    const availability = new Promise(resolve => (sendAvailability = resolve));
    await openPaywallWithAvailability(() => availability);
    await screen.findByLabelText(/^Monthly/);
    expect(screen.getByLabelText('Purchase')).toBeDisabled();

    sendAvailability(LEVEL_AVAILABILITY);

    await waitUntilPurchaseEnabled();
  });

  it('says when the nearby roads could not be checked', async () => {
    await openPaywallWithAvailability(() =>
      createErrorResponse(503, 'road_data_unavailable'),
    );

    expect(await screen.findByText(/couldn’t check the roads/)).toBeVisible();
  });

  it('does not take the roads at the map center for those near the driver', async () => {
    await openPaywallWithAvailability(() => [
      { level: 5, has_roads_nearby: true },
    ]);

    expect(await screen.findByText(/couldn’t check the roads/)).toBeVisible();
  });

  it.each([
    ['Terms', 'You are the driver'],
    ['Privacy', 'What we keep'],
  ])('opens the text behind %s', async (link, heading) => {
    await openPaywall();

    await pressControl(link);

    expect(await screen.findByText(heading)).toBeVisible();
  });
});

describe('the entitlement', () => {
  it('picks up at launch a purchase that was never verified', async () => {
    const { account } = await renderApp({
      arrange: ({ platform }) => (platform.billing.subscription = SUBSCRIPTION),
    });

    await waitFor(() => expect(account.profile.is_premium).toBe(true));
  });

  it.each([
    [{ days: 7 }, /^Glen/],
    [{ days: 7, minutes: 1 }, /^Willow/],
  ])('after %j with no check, selects voice %s', async (duration, voice) => {
    const { platform, server, restart } = await renderApp({
      seed: { profile: { is_premium: true, voice_id: 'glen' } },
    });
    await pressControl('Settings');
    await screen.findByText('Premium is active');
    server.addRoute('GET /billing/entitlement', () =>
      createErrorResponse(503, 'service_unavailable'),
    );
    await act(() => platform.clock.advance(milliseconds(duration)));

    await restart();
    await pressControl('Settings');

    expect(await screen.findByLabelText(voice)).toBeChecked();
  });
});
