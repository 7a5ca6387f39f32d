import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { createQueryClient } from '../../../shared/account/createQueryClient';
import { createSessionManager } from '../api/createSessionManager';
import { SessionManagerProvider } from '../api/SessionContext';

type Props = { children: ReactNode };

export function SessionProvider({ children }: Props) {
  const platform = usePlatform();
  const [sessionManager] = useState(() => createSessionManager(platform));
  // For the sign-in requests. Each account has a client of its own.
  const [queryClient] = useState(createQueryClient);
  useEffect(() => sessionManager.start(), [sessionManager]);
  return (
    <SessionManagerProvider value={sessionManager}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionManagerProvider>
  );
}
