import { useAccount } from '../account/AccountContext';
import type { ApiClient } from './createApiClient';

export function useApiClient(): ApiClient {
  return useAccount().apiClient;
}
