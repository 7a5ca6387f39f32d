import { useStore } from 'zustand';
import type { SessionState } from '../api/createSessionManager';
import { useSessionManager } from '../api/SessionContext';

export function useSession(): SessionState {
  return useStore(useSessionManager().store);
}
