import type {
  Breadcrumb,
  CrashReporter,
} from '../../src/platform/crashReporting/CrashReporter';
import type { BackgroundTask } from '../../src/platform/device/BackgroundTask';
import type { KeepAwake } from '../../src/platform/device/KeepAwake';
import type {
  DocumentPicker,
  PickedDocument,
} from '../../src/platform/files/DocumentPicker';
import type { FileExporter } from '../../src/platform/files/FileExporter';

export function createFakeBackgroundTask() {
  const backgroundTask: BackgroundTask & { isRunning: boolean } = {
    isRunning: false,
    async start() {
      backgroundTask.isRunning = true;
    },
    stop() {
      backgroundTask.isRunning = false;
    },
  };
  return backgroundTask;
}

export function createFakeKeepAwake() {
  const keepAwake: KeepAwake & { isEnabled: boolean } = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}

export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  const breadcrumbs: Breadcrumb[] = [];
  const crashReporter: CrashReporter = {
    captureError: error => errors.push(error),
    addBreadcrumb: breadcrumb => breadcrumbs.push(breadcrumb),
  };
  return { ...crashReporter, errors, breadcrumbs };
}

/** Picks `document`. While that is null, the driver cancels. */
export function createFakeDocumentPicker() {
  const picker: DocumentPicker & { document: PickedDocument | null } = {
    document: null,
    pickDocument: async () => picker.document,
  };
  return picker;
}

export function createFakeFileExporter() {
  const files: { fileName: string; content: string }[] = [];
  const fileExporter: FileExporter = {
    async exportJsonFile(fileName, content) {
      files.push({ fileName, content });
      return true;
    },
  };
  return { ...fileExporter, files };
}
