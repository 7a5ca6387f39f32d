import { createFakeServer } from '../../support/fakeServer';
import { runWriteFaults } from '../../support/runWriteFaults';

const TIMEOUT_MS = 120_000;

const indexById = rows => new Map(rows.map(row => [row.id, row]));

describe('1,000 writes through network faults and restarts', () => {
  const server = createFakeServer();
  const account = server.addAccount();
  let result;

  beforeAll(async () => {
    result = await runWriteFaults({
      apiBaseUrl: 'http://api.test',
      fetch: server.fetch,
      credentials: server.issueCredentials(account),
      seed: 20270111,
      writeCount: 1000,
    });
  }, TIMEOUT_MS);

  it('injects each kind of fault more than 30 times', () => {
    const counts = [
      ...Object.values(result.faultCounts),
      result.restarts.length,
    ];

    expect(Math.min(...counts)).toBeGreaterThan(30);
  });

  it('loses, duplicates and resurrects no row', () => {
    expect(account.places).toEqual(indexById(result.expectedPlaces));
    expect(account.drives).toEqual(indexById(result.expectedDrives));
  });

  it('treats no fault as a rejection or a crash', () => {
    expect(result.rejectedWrites).toEqual([]);
    expect(result.reportedErrors).toEqual([]);
  });

  it('shows every write after each restart, sent or not', () => {
    expect(result.restarts.map(({ visible }) => visible)).toEqual(
      result.restarts.map(({ expected }) => expected),
    );
  });
});
