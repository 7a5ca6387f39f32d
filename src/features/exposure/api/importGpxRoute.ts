import type { PickedDocument } from '../../../platform/files/DocumentPicker';
import { ApiError } from '../../../shared/api/ApiError';
import type { ApiClient } from '../../../shared/api/createApiClient';
import type { ImportedRoute } from '../../../shared/api/types';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';

const MAX_GPX_SIZE_BYTES = 5 * 1024 * 1024;

export async function importGpxRoute(
  client: ApiClient,
  document: PickedDocument,
  hasApprovedInstructor: boolean,
): Promise<ImportedRoute> {
  if ((document.sizeBytes ?? 0) > MAX_GPX_SIZE_BYTES) {
    // The server would refuse it too, but only after a long upload.
    throw new ApiError('gpx_too_large', 413);
  }
  const form = new FormData();
  document.appendTo(form, 'file');
  form.append('has_approved_instructor', String(hasApprovedInstructor));
  return unwrapResponse(
    // The generated body type cannot describe a file, so the serialiser supplies the form.
    client.POST('/route/import', {
      body: { file: '' },
      bodySerializer: () => form,
    }),
  );
}
