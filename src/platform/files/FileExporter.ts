export interface FileExporter {
  /** Lets the driver save `content` as a JSON file. Resolves to false if they cancel. */
  exportJsonFile(fileName: string, content: string): Promise<boolean>;
}
