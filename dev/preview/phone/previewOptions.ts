import type { DeviceState } from '../simulator/deviceState';

export interface PreviewOptions {
  /** False replaces the map with an empty view, which needs no WebGL. */
  isMapDrawn: boolean;
  isSoundEnabled: boolean;
  /** The system text size; 2 is 200%. */
  fontScale: number;
  /** Applies to a first launch. A reload keeps the device's state. */
  initialDeviceState: Partial<DeviceState>;
}

declare global {
  interface Window {
    /** Set by a browser test before the page's scripts run. */
    previewOptions?: Partial<PreviewOptions>;
  }
}

export function getPreviewOptions(): PreviewOptions {
  const query = new URLSearchParams(window.location.search);
  return {
    isMapDrawn: true,
    isSoundEnabled: true,
    fontScale: Number(query.get('fontScale')) || 1,
    initialDeviceState: {},
    ...window.previewOptions,
  };
}
