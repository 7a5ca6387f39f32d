import openApiDocument from '../../../backend/openapi.json';
import {
  driveNoteSchema,
  placeLabelSchema,
  truncateText,
} from '../../../src/shared/api/textSchemas';

const DECOMPOSED_E_ACUTE = 'e\u0301';

const { SavedPlaceCreate, DriveUpsert } = openApiDocument.components.schemas;

// The limits are the server's, so that the two cannot drift apart.
describe.each([
  [
    'placeLabelSchema',
    placeLabelSchema,
    SavedPlaceCreate.properties.label.maxLength,
  ],
  [
    'driveNoteSchema',
    driveNoteSchema,
    DriveUpsert.properties.note.anyOf[0].maxLength,
  ],
])('%s', (_name, schema, maxLength) => {
  it.each(['a', '🚗', DECOMPOSED_E_ACUTE])('accepts the limit in %s', unit => {
    const text = `  ${unit.repeat(maxLength)}\n`;

    expect(schema.safeParse(text).success).toBe(true);
  });

  it.each(['a', '🚗', DECOMPOSED_E_ACUTE])('refuses one %s too many', unit => {
    const result = schema.safeParse(unit.repeat(maxLength + 1));

    expect(result.error?.issues[0].message).toBe(
      `Keep it to ${maxLength} characters or fewer.`,
    );
  });

  it('drops the characters that the server cannot store', () => {
    expect(schema.parse('a\0b\uDE97🚗\uD83D')).toBe('ab🚗');
  });

  it('returns trimmed NFC text', () => {
    expect(schema.parse(` Caf${DECOMPOSED_E_ACUTE} `)).toBe('Caf\u00e9');
  });
});

it('refuses a label of spaces', () => {
  expect(placeLabelSchema.safeParse('   ').success).toBe(false);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🚗🚗🚗', 2)).toBe('🚗🚗');
});
