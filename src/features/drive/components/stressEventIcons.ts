import type { StressEvent } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';

export const STRESS_EVENT_ICONS: Record<StressEvent['type'], IconName> = {
  right_turn_across_traffic: 'arrow-right-top',
  major_road_crossing: 'arrow-decision-outline',
  multi_lane_roundabout: 'rotate-right',
  slip_road_merge: 'call-merge',
  single_track_road: 'road-variant',
  u_turn: 'arrow-u-down-right',
};
