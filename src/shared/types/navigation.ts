import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ImportedRoute, Point } from '../api/types';

export interface NamedPoint {
  label: string;
  point: Point;
}

export interface Destination extends NamedPoint {
  placeId: string;
  address: string;
}

export type RoutePreviewParams =
  /** Without `origin`, the trip starts from the driver's position. */
  | { kind: 'trip'; destination: Destination; origin?: NamedPoint }
  /** With `polyline`, repeats that loop; without, builds a new one. */
  | { kind: 'practice'; level: number; origin: NamedPoint; polyline?: string }
  | {
      kind: 'imported';
      importedRoute: ImportedRoute;
      hasApprovedInstructor: boolean;
    };

export type SearchParams =
  | { purpose: 'destination' | 'saved_place' }
  | { purpose: 'origin'; destination: Destination }
  | { purpose: 'practice_origin'; level: number };

export type RootStackParamList = {
  Welcome: undefined;
  EmailCode: { email: string };
  Onboarding: { stepIndex: number } | undefined;
  Home: undefined;
  Search: SearchParams;
  RoutePreview: RoutePreviewParams;
  Drive: undefined;
  DriveSummary: { driveId: string; source: 'drive' | 'history' };
  History: undefined;
  SavedPlaces: undefined;
  Exposure: undefined;
  /** `level` is the one to show. The default is the driver's current level. */
  ExposureProgress: { level: number } | undefined;
  Settings: undefined;
  Paywall: undefined;
  Licences: undefined;
  LegalDocument: { document: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
