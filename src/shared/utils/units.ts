export const METERS_PER_MILE = 1609.344;
export const METERS_PER_YARD = 0.9144;
export const MPS_PER_MPH = METERS_PER_MILE / 3600;
