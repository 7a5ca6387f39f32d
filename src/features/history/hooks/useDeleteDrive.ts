import { useEnqueueWrite } from '../../../shared/account/useEnqueueWrite';

export function useDeleteDrive() {
  const enqueueWrite = useEnqueueWrite();
  return (id: string) => enqueueWrite({ type: 'delete_drive', id });
}
