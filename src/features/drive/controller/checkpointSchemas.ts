import { z } from 'zod';
import type { Route } from '../../../shared/api/types';
import type { DriveTotals } from '../engine/types';
import type { DrivePlan } from '../types';

const quantitySchema = z.number().nonnegative();
const indexSchema = z.int().nonnegative();
const textSchema = z.string().nullable();
const pointSchema = z.object({ lat: z.number(), lng: z.number() });
const indexRangeSchema = z.object({
  start_idx: indexSchema,
  end_idx: indexSchema,
});

export const turnDirectionSchema = z.enum([
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
]);

export const maneuverSchema = z.enum([
  'depart',
  'turn',
  'end_of_road',
  'fork',
  'roundabout',
  'mini_roundabout',
  'slip_road',
  'merge',
  'motorway_join',
  'motorway_exit',
  'u_turn',
  'arrive',
]);

const stepSchema = z.object({
  maneuver: maneuverSchema,
  direction: turnDirectionSchema,
  location: pointSchema,
  start_idx: indexSchema,
  distance_m: quantitySchema,
  duration_s: quantitySchema,
  road_class: z.enum([
    'motorway',
    'trunk',
    'primary',
    'secondary',
    'tertiary',
    'unclassified',
    'residential',
    'service',
  ]),
  road_name: textSchema,
  road_ref: textSchema,
  junction_ref: textSchema,
  destinations: z.array(z.string()),
  arm_count: indexSchema,
  roundabout: z
    .object({
      exit_number: indexSchema,
      exit_angle_deg: z.number(),
      exit_idx: indexSchema,
    })
    .nullable(),
  lanes: z.array(
    z.object({
      indications: z.array(turnDirectionSchema),
      is_valid: z.boolean(),
    }),
  ),
});

const stressEventSchema = z.object({
  type: z.enum([
    'right_turn_across_traffic',
    'major_road_crossing',
    'multi_lane_roundabout',
    'slip_road_merge',
    'single_track_road',
    'u_turn',
  ]),
  location: pointSchema,
  polyline_idx: indexSchema,
  road_name: textSchema,
});

const routeSchema: z.ZodType<Route> = z.object({
  polyline: z.string().min(2),
  distance_m: quantitySchema,
  duration_s: quantitySchema,
  eta: z.string(),
  steps: z.array(stepSchema).min(2),
  motorway_segments: z.array(indexRangeSchema),
  motorway_m: quantitySchema,
  junction_count: indexSchema,
  roundabout_count: indexSchema,
  speed_limits: z.array(indexRangeSchema.extend({ limit_mph: quantitySchema })),
  stress_events: z.array(stressEventSchema),
  is_peak_period: z.boolean(),
});

const planSchema: z.ZodType<DrivePlan> = z.object({
  route: routeSchema,
  source: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('trip'),
      routePreference: z.enum(['low_stress', 'fastest']),
      avoidMotorways: z.boolean(),
      avoidTraffic: z.boolean(),
    }),
    z.object({ kind: z.literal('practice'), level: indexSchema }),
    z.object({ kind: z.literal('imported') }),
  ]),
  destination: z.object({ label: z.string(), point: pointSchema }),
  hasApprovedInstructor: z.boolean(),
  calmRatingBefore: z.number().nullable(),
});

const totalsSchema: z.ZodType<DriveTotals> = z.object({
  distanceM: quantitySchema,
  motorwayM: quantitySchema,
  motorwaySegmentCount: indexSchema,
  currentMotorwayM: quantitySchema,
  rerouteCount: indexSchema,
  promptCount: indexSchema,
});

/** Written when the drive starts and after each reroute. */
export const routeCheckpointSchema = z.object({
  driveId: z.string(),
  startedAtMs: quantitySchema,
  plan: planSchema,
  /** Null until the first reroute. */
  currentRoute: routeSchema.nullable(),
  rerouteCount: indexSchema,
});

/** Written every 10 s. */
export const progressCheckpointSchema = z.object({
  driveId: z.string(),
  savedAtMs: quantitySchema,
  durationMs: quantitySchema,
  progressM: quantitySchema,
  /** The length of the planned line that is still to be driven. */
  plannedRemainingM: quantitySchema,
  isMuted: z.boolean(),
  totals: totalsSchema,
});

export interface Checkpoint {
  route: z.infer<typeof routeCheckpointSchema>;
  progress: z.infer<typeof progressCheckpointSchema>;
}
