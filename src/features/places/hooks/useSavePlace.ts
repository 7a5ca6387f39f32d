import { useEnqueueWrite } from '../../../shared/account/useEnqueueWrite';
import type { SavedPlace } from '../../../shared/api/types';
import { generateUuid } from '../../../shared/utils/generateUuid';

export function useSavePlace() {
  const enqueueWrite = useEnqueueWrite();
  return (place: Omit<SavedPlace, 'id'>) =>
    enqueueWrite({
      type: 'create_place',
      place: { ...place, id: generateUuid() },
    });
}
