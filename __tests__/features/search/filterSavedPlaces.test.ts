import { filterSavedPlaces } from '../../../src/features/search/filterSavedPlaces';
import { buildPlace } from '../../support/accountFixtures';

const HOSPITAL = buildPlace({
  label: 'St Mary’s',
  address: 'Parkhurst Road, Newport, PO30 5TG',
});
const CAFE = buildPlace({ label: 'Café', address: 'Union Street, Ryde' });

test.each(["st mary's", ' ST.  MARYS ', 'po305tg', 'newport mary'])(
  'matches %p against the label and the address',
  query => {
    expect(filterSavedPlaces([HOSPITAL, CAFE], query)).toEqual([HOSPITAL]);
  },
);

test('ignores accents', () => {
  expect(filterSavedPlaces([HOSPITAL, CAFE], 'cafe')).toEqual([CAFE]);
});

test('keeps every place for an empty query', () => {
  expect(filterSavedPlaces([HOSPITAL, CAFE], '')).toEqual([HOSPITAL, CAFE]);
});

test('treats pattern characters as text', () => {
  expect(filterSavedPlaces([HOSPITAL, CAFE], '(*')).toEqual([]);
});
