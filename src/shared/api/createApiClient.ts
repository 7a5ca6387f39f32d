import createClient, { type Client } from 'openapi-fetch';
import type { PlatformServices } from '../../platform/PlatformServices';
import { parseJson } from '../utils/parseJson';
import { ApiError, errorBodySchema } from './ApiError';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 10_000;
/** Allows the largest GPX file, 5 MB, on a 1 Mbit/s uplink. */
export const UPLOAD_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

type ApiPlatform = Pick<
  PlatformServices,
  'apiBaseUrl' | 'fetch' | 'crashReporter'
>;

export type UnauthorizedReason = 'expired' | 'account_deleted';

interface Authorization {
  token: string;
  onUnauthorized?: (reason: UnauthorizedReason) => void;
}

async function readUnauthorizedReason(
  response: Response,
): Promise<UnauthorizedReason> {
  const body = parseJson(await response.clone().text(), errorBodySchema);
  return body?.code === 'account_deleted' ? 'account_deleted' : 'expired';
}

function getTimeoutMs({ url }: Request): number {
  return url.endsWith('/route/import') ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

async function fetchWithTimeout(
  platform: ApiPlatform,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, getTimeoutMs(request));
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await platform.fetch(
      new Request(request, { signal: controller.signal }),
    );
  } catch {
    if (request.signal.aborted) {
      throw new ApiError('cancelled');
    }
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

/** A client is bound to one token, so its requests cannot reach another account. */
export function createApiClient(
  platform: ApiPlatform,
  authorization?: Authorization,
): ApiClient {
  const client = createClient<paths>({
    baseUrl: platform.apiBaseUrl,
    headers: authorization && {
      Authorization: `Bearer ${authorization.token}`,
    },
    fetch: request => fetchWithTimeout(platform, request),
  });

  function addFailureBreadcrumb(
    { method }: Request,
    schemaPath: string,
    statusCode: number | null,
  ) {
    platform.crashReporter.addBreadcrumb({
      category: 'request',
      method,
      schemaPath,
      statusCode,
    });
  }

  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (!response.ok) {
        addFailureBreadcrumb(request, schemaPath, response.status);
      }
      if (response.status === 401) {
        authorization?.onUnauthorized?.(await readUnauthorizedReason(response));
      }
    },
    onError({ request, schemaPath }) {
      if (!request.signal.aborted) {
        addFailureBreadcrumb(request, schemaPath, null);
      }
    },
  });
  return client;
}
