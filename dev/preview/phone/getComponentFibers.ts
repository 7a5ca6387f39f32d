interface Fiber<Props> {
  type: unknown;
  memoizedProps: Props | null;
  return: Fiber<Props> | null;
}

/**
 * The components between `element` and its parent element, innermost first.
 * They hold the phone-only props that react-native-web keeps out of the DOM.
 */
export function getComponentFibers<Props>(element: Element): Fiber<Props>[] {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  const fibers: Fiber<Props>[] = [];
  let fiber = (fiberEntry?.[1] as Fiber<Props> | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    fibers.push(fiber);
  }
  return fibers;
}
