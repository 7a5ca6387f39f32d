import type { Step } from '../../../shared/api/types';

type Side = 'left' | 'right';

const SIDES: Record<Step['direction'], Side | null> = {
  straight: null,
  slight_left: 'left',
  left: 'left',
  sharp_left: 'left',
  slight_right: 'right',
  right: 'right',
  sharp_right: 'right',
  u_turn: null,
};

export function getManeuverSide(step: Step): Side | null {
  return SIDES[step.direction];
}
