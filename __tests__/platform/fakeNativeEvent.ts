import { createEmitter } from '../../dev/fakes/createEmitter';

/** A TurboModule event: a function that subscribes, with `emit` for the native side. */
export function createFakeNativeEvent() {
  const { subscribe, emit } = createEmitter();
  return Object.assign(listener => ({ remove: subscribe(listener) }), { emit });
}
