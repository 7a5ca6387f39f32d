import { useEffect, useState, type ReactNode } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { createSessionManager } from '../api/createSessionManager';
import { SessionManagerProvider } from '../api/SessionContext';

type Props = { children: ReactNode };

export function SessionProvider({ children }: Props) {
  const platform = usePlatform();
  const [sessionManager] = useState(() => createSessionManager(platform));
  useEffect(() => sessionManager.start(), [sessionManager]);
  return (
    <SessionManagerProvider value={sessionManager}>
      {children}
    </SessionManagerProvider>
  );
}
