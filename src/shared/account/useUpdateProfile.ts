import type { ProfileUpdate } from '../api/types';
import { useEnqueueWrite } from './useEnqueueWrite';

export function useUpdateProfile() {
  const enqueueWrite = useEnqueueWrite();
  return (changes: ProfileUpdate) =>
    enqueueWrite({ type: 'update_profile', changes });
}
