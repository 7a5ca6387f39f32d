import { i18n } from '../../../i18n';
import type { Step } from '../../../shared/api/types';
import { getManeuverSide } from '../engine/maneuverSide';

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatSide(step: Step): string | null {
  const side = getManeuverSide(step);
  return side && i18n.t(`directions.side.${side}`);
}

export function formatExitDirection(step: Step): string {
  if (step.direction === 'u_turn') {
    return i18n.t('directions.exitDirection.back');
  }
  return i18n.t(
    `directions.exitDirection.${getManeuverSide(step) ?? 'straight'}`,
  );
}

/** What the driver does, in lower case and without any road name: "bear left". */
export function formatAction(step: Step): string {
  const side = formatSide(step);
  switch (step.maneuver) {
    case 'depart':
      return i18n.t('directions.action.depart');
    case 'fork':
      return side
        ? i18n.t('directions.action.keep', { side })
        : i18n.t('directions.action.keepStraight');
    case 'slip_road':
    case 'motorway_join':
      return side
        ? i18n.t('directions.action.slipRoadOnSide', { side })
        : i18n.t('directions.action.slipRoad');
    case 'merge':
      return i18n.t('directions.action.merge');
    case 'motorway_exit':
      return side
        ? i18n.t('directions.action.motorwayExitOnSide', { side })
        : i18n.t('directions.action.motorwayExit');
    case 'arrive':
      return side
        ? i18n.t('directions.action.arriveOnSide', { side })
        : i18n.t('directions.action.arrive');
    case 'u_turn':
      return i18n.t('directions.turn.u_turn');
    case 'turn':
    case 'end_of_road':
    case 'roundabout':
    case 'mini_roundabout':
      return i18n.t(`directions.turn.${step.direction}`);
  }
}

function formatDisplayedAction(step: Step): string {
  if (step.maneuver === 'roundabout' && step.roundabout) {
    return i18n.t('directions.display.roundabout', {
      count: step.roundabout.exit_number,
      ordinal: true,
      direction: formatExitDirection(step),
    });
  }
  if (step.maneuver === 'motorway_exit' && step.junction_ref) {
    return i18n.t('directions.display.junctionExit', {
      junction: step.junction_ref,
    });
  }
  const action = formatAction(step);
  switch (step.maneuver) {
    case 'end_of_road':
      return i18n.t('directions.display.endOfRoad', { action });
    case 'mini_roundabout':
      return i18n.t('directions.display.miniRoundabout', { action });
    case 'u_turn':
      return i18n.t('directions.display.turnAround');
    default:
      return action;
  }
}

/** The headline for a banner or a step list, without the road: "2nd exit, straight ahead". */
export function formatInstruction(step: Step): string {
  return capitalizeFirstLetter(formatDisplayedAction(step));
}

/** The text beside the road number: the road's name, else its signed destinations. */
export function formatRoadLabel(step: Step): string | null {
  return step.road_name ?? (step.destinations.slice(0, 2).join(', ') || null);
}

/** One line beside the step's arrow, without the words that the arrow makes redundant. */
export function formatBriefInstruction(step: Step): string {
  switch (step.maneuver) {
    case 'turn':
    case 'end_of_road':
      return formatRoadLabel(step) ?? step.road_ref ?? formatInstruction(step);
    case 'mini_roundabout':
      return capitalizeFirstLetter(formatAction(step));
    default:
      return formatInstruction(step);
  }
}
