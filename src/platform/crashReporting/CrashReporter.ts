/** A closed set of fields, so that a breadcrumb cannot carry a location or a driver's text. */
export type Breadcrumb =
  | { category: 'reroute'; outcome: 'requested' | 'applied' | 'failed' }
  | {
      category: 'request';
      method: string;
      /** The OpenAPI path template, never the URL. */
      schemaPath: string;
      /** Null when no response arrived. */
      statusCode: number | null;
    };

export interface CrashReporter {
  captureError(error: unknown): void;
  addBreadcrumb(breadcrumb: Breadcrumb): void;
}
