import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { DriveController } from '../controller/DriveController';

export const [DriveControllerContextProvider, useDriveController] =
  createRequiredContext<DriveController>('DriveControllerProvider');
