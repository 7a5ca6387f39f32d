/** Only `granted` (While Using, with precise location) allows navigation. */
export type LocationPermissionStatus =
  'undetermined' | 'denied' | 'approximate' | 'granted';

export interface LocationPermissions {
  getStatus(): Promise<LocationPermissionStatus>;
  requestWhileInUse(): Promise<LocationPermissionStatus>;
  /** Resolves to whether background location is granted. */
  requestBackground(): Promise<boolean>;
  openSettings(): Promise<void>;
}
