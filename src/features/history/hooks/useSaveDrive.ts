import { useEnqueueWrite } from '../../../shared/account/useEnqueueWrite';
import type { Drive } from '../../../shared/api/types';

export function useSaveDrive() {
  const enqueueWrite = useEnqueueWrite();
  return (drive: Drive) => enqueueWrite({ type: 'save_drive', drive });
}
