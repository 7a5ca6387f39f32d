import type { ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../../platform/map/MapView';

export const PANEL_MARGIN = 12;
/** The strip at the bottom of the map that holds its provider's logo. */
export const MAP_LOGO_HEIGHT = 30;

const VEHICLE_CLEARANCE = 42;
const LANDSCAPE_VEHICLE_OFFSET = 100;
const MIN_SIDE_COLUMN_WIDTH = 316;
const MAX_SIDE_COLUMN_WIDTH = 360;

/** Room for the longest prompt: two small lines, or three of body text. */
export function getCaptionHeight(isCompact: boolean): number {
  return isCompact ? 56 : 90;
}

export function getSideColumnWidth(windowWidth: number): number {
  return Math.min(
    Math.max(windowWidth * 0.4, MIN_SIDE_COLUMN_WIDTH),
    MAX_SIDE_COLUMN_WIDTH,
  );
}

// The map centres the vehicle in its padded area, so a deep top padding puts it low on the screen.

export function getPortraitMapPadding(
  window: ScaledSize,
  sheetHeight: number,
  isCompact: boolean,
): MapPadding {
  const vehicleOffset =
    MAP_LOGO_HEIGHT + getCaptionHeight(isCompact) + VEHICLE_CLEARANCE;
  return {
    top: window.height - sheetHeight - 2 * vehicleOffset,
    right: 0,
    bottom: sheetHeight,
    left: 0,
  };
}

export function getLandscapeMapPadding(
  window: ScaledSize,
  insets: EdgeInsets,
): MapPadding {
  return {
    ...insets,
    top: window.height - insets.bottom - 2 * LANDSCAPE_VEHICLE_OFFSET,
    left: insets.left + PANEL_MARGIN + getSideColumnWidth(window.width),
  };
}
