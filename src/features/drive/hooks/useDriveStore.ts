import { useStore } from 'zustand';
import type { DriveView } from '../controller/DriveView';
import { useDriveController } from './useDriveController';

/** `selector` must return a field or a primitive, not a new object. */
export function useDriveStore<Value>(
  selector: (view: DriveView) => Value,
): Value {
  return useStore(useDriveController().store, selector);
}
