import { z } from 'zod';
import { i18n } from '../../i18n';

export const MAX_LABEL_LENGTH = 40;
const MAX_NOTE_LENGTH = 500;

/** NUL or an unpaired surrogate. Either can be pasted, and the server refuses both. */
const UNSTORABLE_CHARACTER_PATTERN = /^[\0\uD800-\uDFFF]$/;

function normalizeText(text: string): string {
  return Array.from(text)
    .filter(character => !UNSTORABLE_CHARACTER_PATTERN.test(character))
    .join('')
    .trim()
    .normalize('NFC');
}

/** Counts Unicode code points after trimming and NFC, as the server does. */
function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(normalizeText(text)).slice(0, maxLength).join('').trimEnd();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      text => countCharacters(text) <= maxLength,
      i18n.t('errors.text_too_long', { maxLength }),
    );
}

export const placeLabelSchema = createTextSchema(MAX_LABEL_LENGTH).min(
  1,
  i18n.t('errors.label_required'),
);

export const driveNoteSchema = createTextSchema(MAX_NOTE_LENGTH);
