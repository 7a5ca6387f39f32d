import type { DocumentPicker } from '../../../src/platform/files/DocumentPicker';
import type { FileExporter } from '../../../src/platform/files/FileExporter';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    return {
      sizeBytes: file.size,
      appendTo: (form, fieldName) => form.append(fieldName, file),
    };
  },
};

export const browserFileExporter: FileExporter = {
  async exportJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([content], { type: 'application/json' }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
