import { useEffect, useMemo, type ReactNode } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useAccount } from '../../shared/account/AccountContext';
import { createDriveController } from './controller/createDriveController';
import { DriveControllerContextProvider } from './hooks/useDriveController';

type Props = { children: ReactNode };

export function DriveControllerProvider({ children }: Props) {
  const platform = usePlatform();
  const account = useAccount();
  const controller = useMemo(
    () => createDriveController(platform, account),
    [platform, account],
  );

  useEffect(() => controller.open(), [controller]);

  return (
    <DriveControllerContextProvider value={controller}>
      {children}
    </DriveControllerContextProvider>
  );
}
