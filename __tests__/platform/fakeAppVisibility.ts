import { createEmitter } from '../../dev/fakes/createEmitter';

export function createFakeAppVisibility() {
  const changes = createEmitter<boolean>();
  let isVisible = true;
  return {
    isVisible: () => isVisible,
    subscribe: changes.subscribe,
    setVisible(value: boolean) {
      isVisible = value;
      changes.emit(value);
    },
  };
}
