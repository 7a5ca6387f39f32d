import type { Schemas, Step } from '../../../shared/api/types';

type TurnDirection = Schemas['TurnDirection'];

/** Every shape is drawn in a square of this size, entered from the bottom. */
export const ARROW_VIEW_SIZE = 64;

export interface ArrowShape {
  path: string;
  /** The base of the arrowhead, and its bearing clockwise from up. */
  head: { x: number; y: number; bearingDeg: number };
  /** Roads that the route does not take. */
  contextPath?: string;
  isMirrored?: boolean;
  /** Scales the stroke and the arrowhead, for a shape with fine detail. */
  weight?: number;
  /** A lane's arrow that the route does not follow. */
  isDimmed?: boolean;
}

const STRAIGHT = { path: 'M32 59V19', head: { x: 32, y: 19, bearingDeg: 0 } };
const SLIGHT_RIGHT = {
  path: 'M22 59V43Q22 36 27 31L38 20',
  head: { x: 38, y: 20, bearingDeg: 45 },
};
const RIGHT = {
  path: 'M18 59V35Q18 23 30 23H45',
  head: { x: 45, y: 23, bearingDeg: 90 },
};
const SHARP_RIGHT = {
  path: 'M16 59V19Q16 6 25 15L43 33',
  head: { x: 43, y: 33, bearingDeg: 135 },
};
// Traffic keeps left, so a U-turn is always clockwise.
const U_TURN = {
  path: 'M15 59V24A15 15 0 0 1 45 24V40',
  head: { x: 45, y: 40, bearingDeg: 180 },
};
const MERGE_RIGHT = {
  path: 'M16 59V54C16 40 40 44 40 28V19',
  head: { x: 40, y: 19, bearingDeg: 0 },
  contextPath: 'M40 59V28',
};
const BRANCH_RIGHT = { ...SLIGHT_RIGHT, contextPath: 'M22 43V6' };

const TURN_SHAPES: Record<TurnDirection, ArrowShape> = {
  straight: STRAIGHT,
  slight_right: SLIGHT_RIGHT,
  right: RIGHT,
  sharp_right: SHARP_RIGHT,
  slight_left: { ...SLIGHT_RIGHT, isMirrored: true },
  left: { ...RIGHT, isMirrored: true },
  sharp_left: { ...SHARP_RIGHT, isMirrored: true },
  u_turn: U_TURN,
};

export const DEFAULT_EXIT_ANGLES_DEG: Record<TurnDirection, number> = {
  sharp_left: 45,
  left: 90,
  slight_left: 135,
  straight: 180,
  slight_right: 225,
  right: 270,
  sharp_right: 315,
  u_turn: 360,
};

const CENTER = ARROW_VIEW_SIZE / 2;
const RING_RADIUS = 11;
const HEAD_RADIUS = 19;
const PASSED_EXIT_RADIUS = 22;
/** Any nearer to the entry, and the arrowhead would overlap it. */
const MIN_ENTRY_GAP_DEG = 45;

/** The point at `radius` from the centre, `angleDeg` clockwise from the entry. */
function getRingPoint(angleDeg: number, radius: number) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {
    x: Number((CENTER - radius * Math.sin(angleRad)).toFixed(1)),
    y: Number((CENTER + radius * Math.cos(angleRad)).toFixed(1)),
  };
}

function formatRingPoint(angleDeg: number, radius: number): string {
  const { x, y } = getRingPoint(angleDeg, radius);
  return `${x} ${y}`;
}

function formatClockwiseArc(fromDeg: number, toDeg: number): string {
  const largeArcFlag = toDeg - fromDeg > 180 ? 1 : 0;
  const end = formatRingPoint(toDeg, RING_RADIUS);
  return `A${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

function getRoundaboutShape({ roundabout, direction }: Step): ArrowShape {
  const exitAngleDeg = Math.min(
    Math.max(
      roundabout?.exit_angle_deg ?? DEFAULT_EXIT_ANGLES_DEG[direction],
      MIN_ENTRY_GAP_DEG,
    ),
    360 - MIN_ENTRY_GAP_DEG,
  );
  // The route has no angles for the exits it passes, so they are evenly spaced.
  const exitNumber = roundabout?.exit_number ?? 1;
  const passedExits = Array.from({ length: exitNumber - 1 }, (_, index) => {
    const angleDeg = (exitAngleDeg * (index + 1)) / exitNumber;
    return `M${formatRingPoint(angleDeg, RING_RADIUS)}L${formatRingPoint(angleDeg, PASSED_EXIT_RADIUS)}`;
  });
  return {
    path: [
      `M${CENTER} 60L${formatRingPoint(0, RING_RADIUS)}`,
      formatClockwiseArc(0, exitAngleDeg),
      `L${formatRingPoint(exitAngleDeg, HEAD_RADIUS)}`,
    ].join(''),
    head: {
      ...getRingPoint(exitAngleDeg, HEAD_RADIUS),
      bearingDeg: (exitAngleDeg + 180) % 360,
    },
    contextPath: [
      `M${formatRingPoint(exitAngleDeg, RING_RADIUS)}`,
      formatClockwiseArc(exitAngleDeg, 360),
      ...passedExits,
    ].join(''),
    weight: 0.8,
  };
}

export function getArrowShape(step: Step): ArrowShape {
  const isLeft = step.direction.endsWith('left');
  const isSquareTurn = step.direction === 'left' || step.direction === 'right';
  switch (step.maneuver) {
    case 'roundabout':
    case 'mini_roundabout':
      return getRoundaboutShape(step);
    case 'depart':
      return STRAIGHT;
    case 'u_turn':
      return U_TURN;
    case 'merge':
      return { ...MERGE_RIGHT, isMirrored: isLeft };
    case 'end_of_road':
      return isSquareTurn
        ? { ...TURN_SHAPES[step.direction], contextPath: 'M4 23H30' }
        : TURN_SHAPES[step.direction];
    case 'fork':
    case 'slip_road':
    case 'motorway_join':
    case 'motorway_exit':
      return step.direction.startsWith('slight')
        ? { ...BRANCH_RIGHT, isMirrored: isLeft }
        : TURN_SHAPES[step.direction];
    case 'turn':
    case 'arrive':
      return TURN_SHAPES[step.direction];
  }
}

// These share one stem, so that a lane's indications can be drawn together.
const LANE_SLIGHT_RIGHT = {
  path: 'M32 59V57Q32 51 38 47L50 38',
  head: { x: 50, y: 38, bearingDeg: 53 },
};
const LANE_RIGHT = {
  path: 'M32 59V50Q32 40 42 40H50',
  head: { x: 50, y: 40, bearingDeg: 90 },
};
const LANE_SHAPES: Record<TurnDirection, ArrowShape> = {
  straight: STRAIGHT,
  slight_right: LANE_SLIGHT_RIGHT,
  right: LANE_RIGHT,
  sharp_right: LANE_RIGHT,
  slight_left: { ...LANE_SLIGHT_RIGHT, isMirrored: true },
  left: { ...LANE_RIGHT, isMirrored: true },
  sharp_left: { ...LANE_RIGHT, isMirrored: true },
  u_turn: {
    path: 'M32 59V36A10 10 0 0 1 52 36V44',
    head: { x: 52, y: 44, bearingDeg: 180 },
  },
};

/** An unmarked lane goes straight ahead. `routeIndication` is drawn last, over the shared stem. */
export function getLaneShapes(
  indications: TurnDirection[],
  routeIndication: TurnDirection | undefined,
): ArrowShape[] {
  if (indications.length <= 1) {
    return [TURN_SHAPES[indications[0] ?? 'straight']];
  }
  if (!routeIndication || !indications.includes(routeIndication)) {
    return indications.map(indication => LANE_SHAPES[indication]);
  }
  return [
    ...indications
      .filter(indication => indication !== routeIndication)
      .map(indication => ({ ...LANE_SHAPES[indication], isDimmed: true })),
    LANE_SHAPES[routeIndication],
  ];
}
