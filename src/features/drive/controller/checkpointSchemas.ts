import { z } from 'zod';
import type { Route } from '../../../shared/api/types';
import type { DriveTotals } from '../engine/types';
import type { DrivePlan } from '../types';

const quantity = z.number().nonnegative();
const index = z.int().nonnegative();
const text = z.string().nullable();
const point = z.object({ lat: z.number(), lng: z.number() });
const indexRange = z.object({ start_idx: index, end_idx: index });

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

const step = z.object({
  maneuver: maneuverSchema,
  direction: turnDirectionSchema,
  location: point,
  start_idx: index,
  distance_m: quantity,
  duration_s: quantity,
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
  road_name: text,
  road_ref: text,
  junction_ref: text,
  destinations: z.array(z.string()),
  arm_count: index,
  roundabout: z
    .object({ exit_number: index, exit_angle_deg: z.number(), exit_idx: index })
    .nullable(),
  lanes: z.array(
    z.object({
      indications: z.array(turnDirectionSchema),
      is_valid: z.boolean(),
    }),
  ),
});

const stressEvent = z.object({
  type: z.enum([
    'right_turn_across_traffic',
    'major_road_crossing',
    'multi_lane_roundabout',
    'slip_road_merge',
    'single_track_road',
    'u_turn',
  ]),
  location: point,
  polyline_idx: index,
  road_name: text,
});

const route: z.ZodType<Route> = z.object({
  polyline: z.string().min(2),
  distance_m: quantity,
  duration_s: quantity,
  eta: z.string(),
  steps: z.array(step).min(2),
  motorway_segments: z.array(indexRange),
  motorway_m: quantity,
  junction_count: index,
  roundabout_count: index,
  speed_limits: z.array(indexRange.extend({ limit_mph: quantity })),
  stress_events: z.array(stressEvent),
  is_peak_period: z.boolean(),
});

const plan: z.ZodType<DrivePlan> = z.object({
  route,
  source: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('trip'),
      routePreference: z.enum(['low_stress', 'fastest']),
      avoidMotorways: z.boolean(),
      avoidTraffic: z.boolean(),
    }),
    z.object({ kind: z.literal('practice'), level: index }),
    z.object({ kind: z.literal('imported') }),
  ]),
  destination: z.object({ label: z.string(), point }),
  hasApprovedInstructor: z.boolean(),
  calmRatingBefore: z.number().nullable(),
});

const totals: z.ZodType<DriveTotals> = z.object({
  distanceM: quantity,
  motorwayM: quantity,
  motorwaySegmentCount: index,
  currentMotorwayM: quantity,
  rerouteCount: index,
  promptCount: index,
});

/** Written when the drive starts and after each reroute. */
export const routeCheckpointSchema = z.object({
  driveId: z.string(),
  startedAtMs: quantity,
  plan,
  /** Null until the first reroute. */
  currentRoute: route.nullable(),
  rerouteCount: index,
});

/** Written every 10 s. */
export const progressCheckpointSchema = z.object({
  driveId: z.string(),
  savedAtMs: quantity,
  durationMs: quantity,
  progressM: quantity,
  /** The length of the planned line that is still to be driven. */
  plannedRemainingM: quantity,
  isMuted: z.boolean(),
  totals,
});

export interface Checkpoint {
  route: z.infer<typeof routeCheckpointSchema>;
  progress: z.infer<typeof progressCheckpointSchema>;
}
