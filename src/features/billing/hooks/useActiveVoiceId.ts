import { selectActiveVoiceId } from '../../../shared/account/entitlement';
import { useProfile } from '../../../shared/account/useProfile';
import type { VoiceId } from '../../../shared/voices';
import { useIsPremium } from './useIsPremium';

export function useActiveVoiceId(): VoiceId {
  return selectActiveVoiceId(useProfile(), useIsPremium());
}
