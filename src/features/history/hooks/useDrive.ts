import type { Drive } from '../../../shared/api/types';
import { useDrives } from './useDrives';

/** A drive that was just saved or is listed in History. Undefined once deleted. */
export function useDrive(id: string): Drive | undefined {
  return useDrives().drives.find(drive => drive.id === id);
}
