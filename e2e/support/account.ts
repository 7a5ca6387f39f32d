import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';
import {
  buildDrive,
  buildPlace,
} from '../../__tests__/support/accountFixtures';
import { createDevServerClient } from '../../dev/fakes/devServerClient';
import { MONTHLY_PACKAGE } from '../../dev/fakes/fakeBilling';
import type { paths } from '../../src/shared/api/generated/schema';
import type {
  Drive,
  ProfileUpdate,
  SavedPlace,
} from '../../src/shared/api/types';
import { unwrapResponse } from '../../src/shared/api/unwrapResponse';
import { API_BASE_URL } from './server';

const DAY_MS = 24 * 60 * 60 * 1000;
const SEED_DRIVE_DURATION_S = 540;

export const devServer = createDevServerClient(API_BASE_URL);

const publicApi = createClient<paths>({ baseUrl: API_BASE_URL });

export const generateEmailAddress = () =>
  `driver-${randomUUID().slice(0, 8)}@example.com`;

/** The code in the email that the server sent to `email` by SMTP. */
export async function waitForSignInCode(
  email: string,
  timeoutMs = 30_000,
): Promise<string> {
  let code = '';
  await expect(async () => {
    code = await devServer.getSignInCode(email);
  }).toPass({ intervals: [50, 100, 250], timeout: timeoutMs });
  return code;
}

export async function requestSignInCode(email: string): Promise<void> {
  await unwrapResponse(
    publicApi.POST('/auth/email/request', { body: { email } }),
  );
}

async function signInByEmail(email: string) {
  await requestSignInCode(email);
  const code = await waitForSignInCode(email);
  return unwrapResponse(
    publicApi.POST('/auth/email/verify', { body: { email, code } }),
  );
}

/** A new account that has finished onboarding, with functions that seed it through the API. */
export async function createAccount() {
  const email = generateEmailAddress();
  const { token, account_id: id } = await signInByEmail(email);
  const api = createClient<paths>({
    baseUrl: API_BASE_URL,
    headers: { Authorization: `Bearer ${token}` },
  });
  let seededDriveCount = 0;

  const updateProfile = (body: ProfileUpdate) =>
    unwrapResponse(api.PATCH('/profile', { body }));
  await updateProfile({ onboarding_done: true });

  return {
    id,
    email,
    token,
    /** A typed client, for seeding and for checking what the server holds. */
    api,
    updateProfile,
    listDrives: async () => (await unwrapResponse(api.GET('/drives'))).items,
    listPlaces: () => unwrapResponse(api.GET('/places')),
    async grantPremium() {
      const body = await devServer.issuePurchaseProof(MONTHLY_PACKAGE.id, id);
      await unwrapResponse(api.POST('/billing/verify', { body }));
    },
    addPlace(fields: Partial<SavedPlace> = {}) {
      const body = buildPlace({ place_id: randomUUID(), ...fields });
      return unwrapResponse(api.POST('/places', { body }));
    },
    /** A completed drive. Each is a day older than the one added before it. */
    addDrive(fields: Partial<Drive> = {}) {
      seededDriveCount += 1;
      const startTimeMs = Date.now() - seededDriveCount * DAY_MS;
      const body = buildDrive({
        started_at: new Date(startTimeMs).toISOString(),
        ended_at: new Date(
          startTimeMs + SEED_DRIVE_DURATION_S * 1000,
        ).toISOString(),
        duration_s: SEED_DRIVE_DURATION_S,
        ...fields,
      });
      return unwrapResponse(api.POST('/drives', { body }));
    },
  };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;
