/**
 * The shapes that the phone stores. They check structure only: ranges are the
 * server's to enforce, so that a bad value is reported instead of dropped.
 */
import { z } from 'zod';
import type {
  Drive,
  ExposureCompletion,
  Profile,
  SavedPlace,
} from '../api/types';

export const profileSchema = z.object({
  id: z.string(),
  created_at: z.string(),
  email: z.string().nullable(),
  voice_id: z.enum(['willow', 'glen', 'meadow', 'cedar']),
  prompt_frequency: z.enum(['low', 'normal', 'high']),
  avoid_motorways: z.boolean(),
  avoid_traffic: z.boolean(),
  licence_type: z.enum(['full', 'provisional']),
  is_premium: z.boolean(),
  onboarding_done: z.boolean(),
}) satisfies z.ZodType<Profile>;

export const savedPlaceSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  place_id: z.string(),
  address: z.string(),
}) satisfies z.ZodType<SavedPlace>;

export const driveSchema = z.object({
  id: z.string(),
  started_at: z.string(),
  ended_at: z.string(),
  origin_lat: z.number(),
  origin_lng: z.number(),
  dest_lat: z.number(),
  dest_lng: z.number(),
  dest_label: z.string(),
  distance_m: z.number(),
  duration_s: z.number(),
  motorway_m: z.number(),
  motorway_segment_count: z.number(),
  planned_distance_m: z.number(),
  reroutes: z.number(),
  prompts_played: z.number(),
  exposure_level: z.number().nullable(),
  completed: z.boolean(),
  calm_rating_before: z.number().nullable(),
  calm_rating: z.number().nullable(),
  note: z.string().nullable(),
  avoid_motorways: z.boolean(),
  avoid_traffic: z.boolean(),
  practice_polyline: z.string().nullable(),
}) satisfies z.ZodType<Drive>;

export const exposureCompletionSchema = z.object({
  level: z.number(),
  drive_id: z.string(),
}) satisfies z.ZodType<ExposureCompletion>;
