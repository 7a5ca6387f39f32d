/** An in-memory stand-in for the account endpoints. The browser tests use the real server. */
import type { Drive, Profile, SavedPlace } from '../../src/shared/api/types';
import { generateUuid } from '../../src/shared/utils/generateUuid';
import { applyWriteToCompletions } from '../../src/shared/writeQueue/applyWrite';
import { buildProfile } from './accountFixtures';
import { createFakeSocket, type FakeSocket } from './fakeSocket';

export const SIGN_IN_CODE = '204816';

export interface AccountSeed {
  profile?: Partial<Profile>;
  places?: SavedPlace[];
  drives?: Drive[];
}

function createAccountRows({ profile, places = [], drives = [] }: AccountSeed) {
  return {
    profile: buildProfile(profile),
    places: new Map(places.map(place => [place.id, place])),
    drives: new Map(drives.map(drive => [drive.id, drive])),
    deletedIds: new Set<string>(),
    idempotencyKeys: new Set<string | null>(),
  };
}

type AccountRows = ReturnType<typeof createAccountRows>;

interface RouteContext {
  account: AccountRows;
  token: string;
  /** The path's `{id}`. */
  id: string;
  query: URLSearchParams;
  body: Drive & SavedPlace & Record<string, string>;
}

/** Returns a `Response`, a value to send as JSON, or nothing for a 204. */
type Handler = (context: RouteContext) => unknown;

export function createErrorResponse(status: number, code: string) {
  return Response.json({ code, message: 'From the fake server.' }, { status });
}

function listDrives({ account, query }: RouteContext) {
  const drives = [...account.drives.values()].sort((first, second) =>
    second.started_at.localeCompare(first.started_at),
  );
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit'));
  return {
    items: drives.slice(startIndex, endIndex),
    next_cursor: endIndex < drives.length ? String(endIndex) : null,
  };
}

function upsertRow<Row extends { id: string }>(
  account: AccountRows,
  rows: Map<string, Row>,
  row: Row,
) {
  if (account.deletedIds.has(row.id)) {
    return createErrorResponse(410, 'deleted');
  }
  rows.set(row.id, row);
  return row;
}

function deleteRow(
  { account, id }: RouteContext,
  table: 'places' | 'drives',
): Response | undefined {
  if (!account[table].delete(id)) {
    return createErrorResponse(404, 'not_found');
  }
  account.deletedIds.add(id);
}

const getEntitlement: Handler = ({ account }) => ({
  is_premium: account.profile.is_premium,
});

const accountRoutes: Record<string, Handler> = {
  'GET /profile': ({ account }) => account.profile,
  'PATCH /profile': ({ account, body }) => Object.assign(account.profile, body),
  'GET /places': ({ account }) => [...account.places.values()],
  'POST /places': ({ account, body }) =>
    upsertRow(account, account.places, body),
  'PATCH /places/{id}': ({ account, id, body }) => {
    const place = account.places.get(id);
    return place
      ? upsertRow(account, account.places, { ...place, label: body.label })
      : createErrorResponse(404, 'not_found');
  },
  'DELETE /places/{id}': context => deleteRow(context, 'places'),
  'GET /drives': listDrives,
  'POST /drives': ({ account, body }) =>
    upsertRow(account, account.drives, body),
  'DELETE /drives/{id}': context => deleteRow(context, 'drives'),
  'GET /exposure/completions': ({ account }) =>
    [...account.drives.values()].flatMap(drive =>
      applyWriteToCompletions([], { type: 'save_drive', drive }),
    ),
  'GET /billing/entitlement': getEntitlement,
  'POST /billing/verify': context => {
    context.account.profile.is_premium = true;
    return getEntitlement(context);
  },
  'GET /account/export': ({ account }) => ({ profile: account.profile }),
};

export function createFakeServer() {
  const accounts = new Set<AccountRows>();
  const accountsByToken = new Map<string, AccountRows>();
  const sockets: FakeSocket[] = [];

  function addAccount(seed: AccountSeed = {}) {
    const account = createAccountRows(seed);
    accounts.add(account);
    return account;
  }

  function issueCredentials(account: AccountRows) {
    const token = generateUuid();
    accountsByToken.set(token, account);
    return { token, accountId: account.profile.id };
  }

  function signIn(email: string | null) {
    const account =
      [...accounts].find(({ profile }) => profile.email === email) ??
      addAccount({ profile: { email, onboarding_done: false } });
    const { token, accountId } = issueCredentials(account);
    return { token, account_id: accountId };
  }

  const publicRoutes: Record<string, Handler> = {
    'POST /auth/email/request': () => undefined,
    'POST /auth/email/verify': ({ body }) =>
      body.code === SIGN_IN_CODE
        ? signIn(body.email ?? null)
        : createErrorResponse(400, 'invalid_code'),
    'POST /auth/apple': () => signIn(null),
  };

  const routes: Record<string, Handler> = {
    ...publicRoutes,
    ...accountRoutes,
    'POST /auth/sign-out': ({ token }) => {
      accountsByToken.delete(token);
    },
    'DELETE /account': ({ account }) => {
      accounts.delete(account);
    },
  };

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams: query } = new URL(request.url);
    const [id = ''] = pathname.match(/[0-9a-f-]{36}$/) ?? [];
    const route = `${request.method} ${id ? pathname.replace(id, '{id}') : pathname}`;
    const token = request.headers.get('Authorization')?.split(' ')[1] ?? '';
    const account = accountsByToken.get(token) as AccountRows;
    if (!account && !(route in publicRoutes)) {
      return createErrorResponse(401, 'unauthorized');
    }
    if (account && !accounts.has(account)) {
      return createErrorResponse(401, 'account_deleted');
    }
    const handler = routes[route];
    if (!handler) {
      return createErrorResponse(404, 'not_found');
    }
    const body = JSON.parse((await request.text()) || '{}');
    const idempotencyKey = request.headers.get('Idempotency-Key');
    if (idempotencyKey && account.idempotencyKeys.has(idempotencyKey)) {
      return Response.json({});
    }
    const result = await handler({ account, token, id, query, body });
    if (result instanceof Response) {
      return result;
    }
    account?.idempotencyKeys.add(idempotencyKey);
    return result === undefined
      ? new Response(null, { status: 204 })
      : Response.json(result);
  }

  return {
    accounts,
    accountsByToken,
    /** Every socket that the app has opened, oldest first. */
    sockets,
    addAccount,
    issueCredentials,
    fetch: handleRequest,
    createWebSocket(url: string) {
      const socket = createFakeSocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    /** Adds or replaces a route such as `POST /route`. The result restores the previous one. */
    addRoute(route: string, handler: Handler) {
      const previousHandler = routes[route];
      routes[route] = handler;
      return () => {
        routes[route] = previousHandler as Handler;
      };
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
