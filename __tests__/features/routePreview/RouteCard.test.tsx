import { render, screen } from '@testing-library/react-native';
import { RouteCard } from '../../../src/features/routePreview/components/RouteCard';
import { buildRoute } from '../../support/tripFixtures';

test('renders strings only inside Text, as a phone requires', () => {
  render(<RouteCard label="Calmest" route={buildRoute()} />);

  const stringParentTypes = screen.root
    .findAll(node => node.children.some(child => typeof child === 'string'))
    .map(node => node.type);

  expect(new Set(stringParentTypes)).toEqual(new Set(['Text']));
});
