import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import { hasPremium } from '../../../shared/account/entitlement';

export function useIsPremium(): boolean {
  const { clock } = usePlatform();
  const { data } = useQuery({
    ...useAccount().queries.entitlement,
    // A failed check leaves `data` unchanged, but may find that it has expired.
    notifyOnChangeProps: ['data', 'errorUpdateCount'],
  });
  return hasPremium(data, clock.getTimeMs());
}
