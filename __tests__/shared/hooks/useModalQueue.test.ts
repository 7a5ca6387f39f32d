import { act, renderHook } from '@testing-library/react-native';
import { ModalQueueProvider } from '../../../src/shared/components/ModalQueueProvider';
import { useModalQueue } from '../../../src/shared/hooks/useModalQueue';

beforeAll(() => jest.useFakeTimers());

function renderTwoModals() {
  return renderHook(
    (isFirstRequested: boolean) => [
      useModalQueue(isFirstRequested),
      useModalQueue(true),
    ],
    { wrapper: ModalQueueProvider, initialProps: true },
  );
}

test('presents only the first of two modals', () => {
  expect(renderTwoModals().result.current).toEqual([true, false]);
});

test('presents the next modal once the first has faded out', () => {
  const { result, rerender } = renderTwoModals();

  rerender(false);
  expect(result.current).toEqual([false, false]);
  act(() => jest.advanceTimersByTime(400));

  expect(result.current).toEqual([false, true]);
});
