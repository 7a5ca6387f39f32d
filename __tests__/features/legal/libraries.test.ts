import { dependencies } from '../../../package.json';
import libraries from '../../../src/features/legal/libraries.json';

it('credits every library that the app depends on', () => {
  expect(libraries.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
