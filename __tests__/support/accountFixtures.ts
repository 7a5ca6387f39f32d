import type { Drive, Profile, SavedPlace } from '../../src/shared/api/types';
import { generateUuid } from '../../src/shared/utils/generateUuid';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: generateUuid(),
    created_at: '2027-01-01T09:00:00Z',
    email: 'driver@example.com',
    voice_id: 'willow',
    prompt_frequency: 'normal',
    avoid_motorways: false,
    avoid_traffic: false,
    licence_type: 'full',
    is_premium: false,
    onboarding_done: true,
    ...fields,
  };
}

export function buildPlace(fields: Partial<SavedPlace> = {}): SavedPlace {
  return {
    id: generateUuid(),
    label: 'Work',
    lat: 50.7109,
    lng: -1.3013,
    place_id: 'street:1',
    address: 'Parkhurst Road, Newport',
    ...fields,
  };
}

export function buildDrive(fields: Partial<Drive> = {}): Drive {
  return {
    id: generateUuid(),
    started_at: '2027-06-14T09:00:00Z',
    ended_at: '2027-06-14T09:09:00Z',
    origin_lat: 50.6917,
    origin_lng: -1.3138,
    dest_lat: 50.7109,
    dest_lng: -1.3013,
    dest_label: 'St Mary’s Hospital',
    distance_m: 3000,
    planned_distance_m: 3000,
    duration_s: 540,
    motorway_m: 0,
    motorway_segment_count: 0,
    reroutes: 0,
    prompts_played: 6,
    exposure_level: null,
    completed: true,
    calm_rating_before: null,
    calm_rating: null,
    note: null,
    avoid_motorways: false,
    avoid_traffic: false,
    practice_polyline: null,
    ...fields,
  };
}
