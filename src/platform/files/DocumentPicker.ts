export interface PickedDocument {
  sizeBytes: number | null;
  appendTo(form: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Resolves to null if the driver cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
