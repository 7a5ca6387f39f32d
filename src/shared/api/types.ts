import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Point = Schemas['Point'];
export type Route = Schemas['Route'];
export type Step = Schemas['Step'];
export type StressEvent = Schemas['StressEvent'];
export type RoutePreference = Schemas['RoutePreference'];
export type ImportedRoute = Schemas['ImportedRoute'];
export type PlacePrediction = Schemas['PlacePrediction'];
