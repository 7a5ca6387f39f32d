import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { unwrapResponse } from '../api/unwrapResponse';
import type { Write } from './Write';

function requestWrite(
  apiClient: ApiClient,
  write: Write,
  idempotencyKey: string,
): Promise<unknown> {
  const header = { 'Idempotency-Key': idempotencyKey };
  switch (write.type) {
    case 'update_profile':
      return unwrapResponse(
        apiClient.PATCH('/profile', {
          params: { header },
          body: write.changes,
        }),
      );
    case 'create_place':
      return unwrapResponse(
        apiClient.POST('/places', { params: { header }, body: write.place }),
      );
    case 'rename_place':
      return unwrapResponse(
        apiClient.PATCH('/places/{id}', {
          params: { header, path: { id: write.id } },
          body: { label: write.label },
        }),
      );
    case 'delete_place':
      return unwrapResponse(
        apiClient.DELETE('/places/{id}', {
          params: { header, path: { id: write.id } },
        }),
      );
    case 'save_drive':
      return unwrapResponse(
        apiClient.POST('/drives', { params: { header }, body: write.drive }),
      );
    case 'delete_drive':
      return unwrapResponse(
        apiClient.DELETE('/drives/{id}', {
          params: { header, path: { id: write.id } },
        }),
      );
  }
}

/** Resolves once the server has the write. Deleting a missing row counts as success. */
export async function sendWrite(
  apiClient: ApiClient,
  write: Write,
  idempotencyKey: string,
): Promise<void> {
  try {
    await requestWrite(apiClient, write, idempotencyKey);
  } catch (error) {
    const isDeletion =
      write.type === 'delete_place' || write.type === 'delete_drive';
    if (!(isDeletion && hasErrorCode(error, 'not_found'))) {
      throw error;
    }
  }
}
