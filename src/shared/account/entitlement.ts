import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';
import type { Entitlement, Profile } from '../api/types';
import { FREE_VOICE_ID, type VoiceId } from '../voices';

const MAX_CACHE_AGE_MS = milliseconds({ days: 7 });

export const cachedEntitlementSchema = z.object({
  isPremium: z.boolean(),
  checkedAtMs: z.number(),
});

type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export function createCachedEntitlement(
  entitlement: Entitlement,
  nowMs: number,
): CachedEntitlement {
  return { isPremium: entitlement.is_premium, checkedAtMs: nowMs };
}

export function hasPremium(
  entitlement: CachedEntitlement | undefined,
  nowMs: number,
): boolean {
  // The absolute age, so that setting the clock back does not extend Premium.
  return (
    entitlement?.isPremium === true &&
    Math.abs(nowMs - entitlement.checkedAtMs) <= MAX_CACHE_AGE_MS
  );
}

/** A lapsed subscriber keeps their choice in the profile, and hears the free voice. */
export function selectActiveVoiceId(
  profile: Profile,
  isPremium: boolean,
): VoiceId {
  return isPremium ? profile.voice_id : FREE_VOICE_ID;
}
