import { act, renderHook } from '@testing-library/react-native';
import { useModalQueue } from '../../../src/shared/hooks/useModalQueue';

beforeAll(() => jest.useFakeTimers());

function renderTwoModals() {
  jest.advanceTimersByTime(1000);
  const first = renderHook(() => useModalQueue(true));
  const second = renderHook(() => useModalQueue(true));
  return { first, second };
}

test('presents only the first of two modals', () => {
  const { first, second } = renderTwoModals();

  expect([first.result.current, second.result.current]).toEqual([true, false]);
});

test('presents the next modal once the first has faded out', () => {
  const { first, second } = renderTwoModals();

  first.unmount();
  expect(second.result.current).toBe(false);
  act(() => jest.advanceTimersByTime(400));

  expect(second.result.current).toBe(true);
});
