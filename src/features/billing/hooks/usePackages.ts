import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../../platform/PlatformContext';

/** The store's packages, annual first. */
export function usePackages() {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['billingPackages'],
    queryFn: () => billing.getPackages(),
    select: packages => [
      ...packages.filter(({ period }) => period === 'annual'),
      ...packages.filter(({ period }) => period === 'monthly'),
    ],
    gcTime: 0,
  });
}
