import type { SavedPlace } from '../../shared/api/types';

/** Lower case, with no accents, spaces or punctuation: "St. Mary’s" becomes "stmarys". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,'‘’-]/g, '');
}

/** The places whose label or address contains every word of `query`, label matches first. */
export function filterSavedPlaces(
  places: readonly SavedPlace[],
  query: string,
): SavedPlace[] {
  const terms = query.split(/\s+/).map(normalizeText);
  const isMatch = (text: string) =>
    terms.every(term => normalizeText(text).includes(term));
  return places
    .filter(({ label, address }) => isMatch(label + address))
    .sort((a, b) => Number(isMatch(b.label)) - Number(isMatch(a.label)));
}
