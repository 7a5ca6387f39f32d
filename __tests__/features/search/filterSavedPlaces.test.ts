import { filterSavedPlaces } from '../../../src/features/search/filterSavedPlaces';

const createPlace = (label: string, address: string) => ({
  id: label,
  place_id: label,
  label,
  address,
  lat: 50.7,
  lng: -1.3,
});
const HOSPITAL = createPlace('St Mary’s', 'Parkhurst Road, Newport, PO30 5TG');
const CAFE = createPlace('Café', 'Union Street, Ryde');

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
