/**
 * Returns a version 4 UUID. Hermes has no `crypto`. Its `Math.random` is a Mersenne
 * Twister with a 64-bit random seed, which is enough for an id but not for a secret.
 */
export function generateUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
