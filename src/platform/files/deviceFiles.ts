import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { hasNativeErrorCode } from '../hasNativeErrorCode';
import type { DocumentPicker } from './DocumentPicker';
import type { FileExporter } from './FileExporter';

async function runPicker<T>(showPicker: () => Promise<T[]>): Promise<T | null> {
  try {
    const [result] = await showPicker();
    return result ?? null;
  } catch (error) {
    if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: neither platform registers a type for GPX.
    const file = await runPicker(() => pick());
    if (!file) {
      return null;
    }
    return {
      sizeBytes: file.size,
      // React Native streams the file from `uri`. Android rejects a part with no `type`.
      appendTo: (form, fieldName) =>
        form.append(fieldName, {
          uri: file.uri,
          name: file.name ?? 'document',
          type: file.type ?? 'application/octet-stream',
        }),
    };
  },
};

export const deviceFileExporter: FileExporter = {
  async exportJsonFile(fileName, content) {
    const temporaryPath = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(temporaryPath, content);
    try {
      const savedFile = await runPicker(() =>
        saveDocuments({
          sourceUris: [`file://${encodeURI(temporaryPath)}`],
          fileName,
          mimeType: 'application/json',
          copy: true,
        }),
      );
      if (savedFile?.error) {
        throw new Error(`saveDocuments failed: ${savedFile.error}`);
      }
      return savedFile !== null;
    } finally {
      await FileSystem.unlink(temporaryPath);
    }
  },
};
