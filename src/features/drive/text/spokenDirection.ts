import { i18n } from '../../../i18n';
import type { Step } from '../../../shared/api/types';
import type { Direction } from '../engine/types';
import { formatSpokenDistance } from './distanceText';
import {
  capitalizeFirstLetter,
  formatAction,
  formatExitDirection,
  formatSide,
} from './instructionText';
import { formatSpokenName, formatSpokenRoadRef } from './spokenRoadNames';

/** At 150 words a minute, this fits the 8 s before the prompt that follows an advance direction. */
const MAX_ADVANCE_WORD_COUNT = 18;
/** Ends at about the junction, 6 s on. */
const MAX_FINAL_WORD_COUNT = 16;
/** A motorway exit's final direction is too early to mean "here" beyond this distance. */
const MAX_UNSTATED_DISTANCE_M = 200;

type Advance = Extract<Direction, { kind: 'advance' }>;
type Final = Extract<Direction, { kind: 'final' }>;

function formatSentence(text: string): string {
  return i18n.t('directions.spoken.sentence', {
    text: capitalizeFirstLetter(text),
  });
}

/** Signs show the number on main roads and the name on streets. Only one is spoken. */
function formatRoad(step: Step): string | null {
  const spokenRef = step.road_ref && formatSpokenRoadRef(step.road_ref);
  if (spokenRef) {
    return i18n.t('directions.spoken.numberedRoad', { roadRef: spokenRef });
  }
  return step.road_name ? formatSpokenName(step.road_name) : null;
}

function formatBareAction(step: Step): string {
  if (step.maneuver === 'merge') {
    return i18n.t('directions.spoken.mergeAhead');
  }
  if (step.maneuver !== 'roundabout' || !step.roundabout) {
    return formatAction(step);
  }
  const number = step.roundabout.exit_number;
  const direction = formatExitDirection(step);
  const ordinal = i18n.t('directions.spoken.ordinals', { returnObjects: true })[
    number - 1
  ];
  return ordinal
    ? i18n.t('directions.spoken.takeExit', { ordinal, direction })
    : i18n.t('directions.spoken.takeExitNumber', { number, direction });
}

function appendRoad(action: string, step: Step, previousStep?: Step): string {
  const road = formatRoad(step);
  const [destination] = step.destinations;
  const isJoiningMotorway =
    step.maneuver === 'motorway_join' ||
    (step.roundabout !== null && step.road_class === 'motorway');
  if (isJoiningMotorway) {
    return i18n.t('directions.spoken.toJoin', {
      action,
      road: road ?? i18n.t('directions.spoken.motorway'),
    });
  }
  // An exit slip often carries the number of the road that it leaves.
  const isSlipRoad =
    step.maneuver === 'motorway_exit' || step.maneuver === 'slip_road';
  if (destination && (isSlipRoad || !road)) {
    return i18n.t('directions.spoken.towards', {
      action,
      destination: formatSpokenName(destination),
    });
  }
  const isSameRoad = previousStep && road === formatRoad(previousStep);
  // At a roundabout the exit number is enough, and the road's number would be repeated at each one.
  if (!road || (isSameRoad && (isSlipRoad || step.roundabout))) {
    return action;
  }
  if (isSlipRoad) {
    return i18n.t('directions.spoken.forRoad', { action, road });
  }
  return isSameRoad && step.maneuver !== 'merge'
    ? i18n.t('directions.spoken.toStayOn', { action, road })
    : i18n.t('directions.spoken.onto', { action, road });
}

function prependLandmark(action: string, step: Step): string {
  switch (step.maneuver) {
    case 'end_of_road':
      return i18n.t('directions.spoken.atEndOfRoad', { action });
    case 'roundabout':
      return i18n.t('directions.spoken.atRoundabout', { action });
    case 'mini_roundabout':
      return i18n.t('directions.spoken.atMiniRoundabout', { action });
    case 'motorway_exit':
      return step.junction_ref
        ? i18n.t('directions.spoken.atNumberedJunction', {
            action,
            junction: formatSpokenName(step.junction_ref),
          })
        : action;
    case 'turn':
      return step.direction === 'straight'
        ? i18n.t('directions.spoken.atJunction', { action })
        : action;
    default:
      return action;
  }
}

function formatManeuver(step: Step): string {
  return step.maneuver === 'arrive'
    ? i18n.t('directions.spoken.arriveLater')
    : prependLandmark(formatBareAction(step), step);
}

function formatManeuverWithRoad(step: Step, previousStep: Step): string {
  if (step.maneuver === 'arrive' || step.maneuver === 'u_turn') {
    return formatManeuver(step);
  }
  const action = formatBareAction(step);
  // The comma separates the road from the exit's direction.
  const lead = step.maneuver === 'roundabout' ? `${action},` : action;
  const actionWithRoad = appendRoad(lead, step, previousStep);
  return prependLandmark(
    actionWithRoad === lead ? action : actionWithRoad,
    step,
  );
}

/** Only mapped lanes give a hint, and only when a few words describe them exactly. */
function formatLaneHint({ lanes }: Step): string | null {
  const pattern = lanes.map(lane => (lane.is_valid ? '1' : '0')).join('');
  if (pattern === '010') {
    return i18n.t('directions.spoken.lanes.middle');
  }
  const [, leftLanes, rightLanes] = /^(?:(11?)0+|0+(11?))$/.exec(pattern) ?? [];
  const validLanes = leftLanes ?? rightLanes;
  if (!validLanes) {
    return null;
  }
  const side = i18n.t(`directions.side.${leftLanes ? 'left' : 'right'}`);
  return validLanes.length === 1
    ? i18n.t('directions.spoken.lanes.one', { side })
    : i18n.t('directions.spoken.lanes.two', { side });
}

function chooseWording(
  full: string,
  brief: string,
  maxWordCount: number,
): string {
  return full.split(' ').length <= maxWordCount ? full : brief;
}

function prependDistance(instruction: string, distanceM: number): string {
  return i18n.t('directions.spoken.inDistance', {
    distance: formatSpokenDistance(distanceM),
    instruction,
  });
}

function formatAdvance({ step, previousStep, distanceM }: Advance): string {
  // A lane hint is never dropped: it is worth more than the prompt that it may delay.
  const laneHint = formatLaneHint(step);
  const completeSentence = (instruction: string) => {
    const sentence = formatSentence(prependDistance(instruction, distanceM));
    return laneHint ? `${sentence} ${laneHint}` : sentence;
  };
  return chooseWording(
    completeSentence(formatManeuverWithRoad(step, previousStep)),
    completeSentence(formatManeuver(step)),
    MAX_ADVANCE_WORD_COUNT,
  );
}

function formatThenManeuver(step: Step, thenStep: Step): string {
  const action = formatBareAction(thenStep);
  if (step.roundabout && thenStep.maneuver === 'mini_roundabout') {
    return i18n.t('directions.spoken.atNextMiniRoundabout', { action });
  }
  if (step.roundabout && thenStep.maneuver === 'roundabout') {
    return i18n.t('directions.spoken.atNextRoundabout', { action });
  }
  return formatManeuver(thenStep);
}

function formatFinal({
  step,
  previousStep,
  distanceM,
  thenStep,
}: Final): string {
  if (step.maneuver === 'arrive') {
    const side = formatSide(step);
    return formatSentence(
      side
        ? i18n.t('directions.spoken.arriveAheadOnSide', { side })
        : i18n.t('directions.spoken.arriveAhead'),
    );
  }
  const completeSentence = (instruction: string) => {
    const first =
      step.maneuver === 'motorway_exit' && distanceM > MAX_UNSTATED_DISTANCE_M
        ? prependDistance(instruction, distanceM)
        : instruction;
    const second = thenStep && formatThenManeuver(step, thenStep);
    return formatSentence(
      second ? i18n.t('directions.spoken.then', { first, second }) : first,
    );
  };
  return chooseWording(
    completeSentence(formatManeuverWithRoad(step, previousStep)),
    completeSentence(formatManeuver(step)),
    MAX_FINAL_WORD_COUNT,
  );
}

export function formatSpokenDirection(direction: Direction): string {
  switch (direction.kind) {
    case 'join_route':
      return formatSentence(
        i18n.t('directions.spoken.joinRoute', {
          road: formatRoad(direction.step) ?? i18n.t('directions.spoken.route'),
        }),
      );
    case 'follow':
      return formatSentence(
        i18n.t('directions.spoken.follow', {
          road:
            (direction.step.road_ref && formatRoad(direction.step)) ||
            i18n.t('directions.spoken.thisRoad'),
          distance: formatSpokenDistance(direction.distanceM),
        }),
      );
    case 'advance':
      return formatAdvance(direction);
    case 'final':
      return formatFinal(direction);
    case 'roundabout_exit':
      return formatSentence(
        appendRoad(i18n.t('directions.spoken.leaveRoundabout'), direction.step),
      );
    case 'arrived':
      return i18n.t('directions.spoken.arrived');
    case 'notice':
      return i18n.t(`directions.spoken.notice.${direction.notice}`);
  }
}
