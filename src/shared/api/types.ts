import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Point = Schemas['Point'];
export type Route = Schemas['Route'];
export type Step = Schemas['Step'];
export type StressEvent = Schemas['StressEvent'];
export type RoutePreference = Schemas['RoutePreference'];
export type ImportedRoute = Schemas['ImportedRoute'];
export type PlacePrediction = Schemas['PlacePrediction'];
export type Profile = Schemas['ProfilePublic'];
export type ProfileUpdate = Partial<
  Pick<Profile, keyof Schemas['ProfileUpdate']>
>;
export type SavedPlace = Schemas['SavedPlaceCreate'];
export type Drive = Schemas['DrivePublic'];
export type DrivePage = Schemas['DrivePage'];
export type ExposureCompletion = Schemas['ExposureCompletionPublic'];
export type Entitlement = Schemas['Entitlement'];
