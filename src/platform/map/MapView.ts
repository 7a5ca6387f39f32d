import type { Point } from '../../shared/api/types';
import type { MapTheme } from '../../shared/constants/theme';

/** `zoom` is on Google's scale (256 pt tiles). */
export type MapCamera =
  | { mode: 'center'; center: Point; zoom: number }
  | { mode: 'fit'; points: readonly Point[] }
  /** Pitched and heading-up, with `vehicle` at the centre of the padded area. */
  | { mode: 'follow'; zoom: number };

export interface MapMarker {
  id: string;
  kind: 'user_location' | 'origin' | 'destination' | 'stress_event';
  point: Point;
}

export interface VehiclePose {
  point: Point;
  headingDeg: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** Applied whenever its identity changes, so memoise it. */
  camera: MapCamera;
  /** The area that panels cover. The camera and the provider's logo stay out of it. */
  padding: MapPadding;
  theme: MapTheme;
  accessibilityLabel: string;
  routeLine?: readonly Point[];
  alternativeLine?: readonly Point[];
  markers?: readonly MapMarker[];
  /** The map interpolates between successive poses. */
  vehicle?: VehiclePose;
  /** False turns off gestures and hides shops and transit, for driving. */
  isInteractive: boolean;
  onUserPan?: () => void;
}
