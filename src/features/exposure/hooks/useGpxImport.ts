import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PickedDocument } from '../../../platform/files/DocumentPicker';
import { usePlatform } from '../../../platform/PlatformContext';
import { hasErrorCode } from '../../../shared/api/ApiError';
import { useApiClient } from '../../../shared/api/useApiClient';
import { importGpxRoute } from '../api/importGpxRoute';

interface GpxUpload {
  document: PickedDocument;
  hasApprovedInstructor: boolean;
}

/** Picks a GPX file, matches it to roads and opens Route Preview. */
export function useGpxImport() {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const { documentPicker } = usePlatform();

  const upload = useMutation({
    mutationFn: ({ document, hasApprovedInstructor }: GpxUpload) =>
      importGpxRoute(apiClient, document, hasApprovedInstructor),
  });

  function startUpload(
    document: PickedDocument,
    hasApprovedInstructor: boolean,
  ) {
    upload.mutate(
      { document, hasApprovedInstructor },
      {
        onSuccess: importedRoute =>
          navigation.navigate('RoutePreview', {
            kind: 'imported',
            importedRoute,
            hasApprovedInstructor,
          }),
      },
    );
  }

  const picker = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: document => document && startUpload(document, false),
  });

  const needsInstructor = hasErrorCode(upload.error, 'instructor_required');
  return {
    isImporting: upload.isPending,
    needsInstructor,
    error: needsInstructor ? null : (picker.error ?? upload.error),
    pickFile() {
      upload.reset();
      picker.mutate();
    },
    confirmInstructor() {
      if (upload.variables) {
        startUpload(upload.variables.document, true);
      }
    },
    dismissError() {
      picker.reset();
      upload.reset();
    },
  };
}
