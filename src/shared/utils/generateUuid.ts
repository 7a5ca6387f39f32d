/**
 * Returns a version 4 UUID for a new row. Hermes has no `crypto`, so it comes
 * from `Math.random` and must not be used as a secret.
 */
export function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
