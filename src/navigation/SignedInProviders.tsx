import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ProfileGate } from '../features/auth/components/ProfileGate';
import { PurchaseSync } from '../features/billing/components/PurchaseSync';
import { DriveControllerProvider } from '../features/drive/DriveControllerProvider';
import type { Account } from '../shared/account/Account';
import { AccountProvider } from '../shared/account/AccountContext';
import { RejectedWritesDialog } from '../shared/writeQueue/RejectedWritesDialog';

type Props = { account: Account; children: ReactNode };

export function SignedInProviders({ account, children }: Props) {
  return (
    <AccountProvider value={account}>
      <QueryClientProvider client={account.queryClient}>
        <PurchaseSync />
        <ProfileGate>
          <DriveControllerProvider>{children}</DriveControllerProvider>
        </ProfileGate>
        <RejectedWritesDialog />
      </QueryClientProvider>
    </AccountProvider>
  );
}
