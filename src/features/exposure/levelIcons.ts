import type { IconName } from '../../shared/components/Icon';
import type { LevelNumber } from './levelProgress';

export const LEVEL_ICONS: Record<LevelNumber, IconName> = {
  1: 'home-group',
  2: 'rotate-right',
  3: 'traffic-light-outline',
  4: 'road-variant',
  5: 'highway',
};
