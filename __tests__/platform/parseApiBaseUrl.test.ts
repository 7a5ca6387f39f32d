import { parseApiBaseUrl } from '../../src/platform/parseApiBaseUrl';

test('removes whitespace and a trailing slash', () => {
  expect(parseApiBaseUrl(' https://api.test/ ', true)).toBe('https://api.test');
});

test('accepts HTTP in a debug build', () => {
  expect(parseApiBaseUrl('http://localhost:8000', false)).toBe(
    'http://localhost:8000',
  );
});

test('rejects HTTP in a release build', () => {
  expect(() => parseApiBaseUrl('http://api.test', true)).toThrow(
    'must use HTTPS',
  );
});

test.each([undefined, '', 'api.test'])(
  'names the setting when it is %j',
  value => {
    expect(() => parseApiBaseUrl(value, false)).toThrow('API_BASE_URL');
  },
);
