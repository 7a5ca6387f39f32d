import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { SessionManager } from './createSessionManager';

export const [SessionManagerProvider, useSessionManager] =
  createRequiredContext<SessionManager>('SessionProvider');
