/** A native rejection has a `code`, but on iOS it is not always an `Error` instance. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}
