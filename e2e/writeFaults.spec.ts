import { runWriteFaults } from '../__tests__/support/runWriteFaults';
import { unwrapResponse } from '../src/shared/api/unwrapResponse';
import { expect, test } from '@playwright/test';
import { createAccount } from './support/account';
import { API_BASE_URL } from './support/server';

const sortById = <Row extends { id: string }>(rows: Row[]) =>
  [...rows].sort((first, second) => first.id.localeCompare(second.id));

test('loses, duplicates and resurrects none of 1,000 writes made through faults and restarts', async () => {
  test.slow();
  const account = await createAccount();

  const result = await runWriteFaults({
    apiBaseUrl: API_BASE_URL,
    fetch,
    credentials: { token: account.token, accountId: account.id },
    seed: 20270111,
    writeCount: 1000,
  });

  const { places, drives } = await unwrapResponse(
    account.api.GET('/account/export'),
  );
  expect(sortById(places)).toMatchObject(sortById(result.expectedPlaces));
  expect(sortById(drives)).toEqual(sortById(result.expectedDrives));
  expect(result.rejectedWrites).toEqual([]);
});
