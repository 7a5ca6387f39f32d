import { addLineBreakHints } from '../../../src/shared/utils/addLineBreakHints';

it.each([
  ['new.driver@example.com', ['new', '.driver', '@example.com']],
  ['x7@privaterelay.appleid.com', ['x7', '@privaterelay', '.appleid.com']],
  ['hookform/resolvers', ['hookform', '/resolvers']],
  ['https://example.com', ['https:', '//example.com']],
  ['Sent to example.com.', ['Sent to example.com.']],
])('lets %s wrap into %j', (text, expectedParts) => {
  expect(addLineBreakHints(text).split('\u200b')).toEqual(expectedParts);
});
