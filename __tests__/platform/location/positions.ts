import { DEFAULT_START_TIME_MS } from '../../../dev/fakes/fakeClock';
import { translatePoint } from '../../../dev/utils/translatePoint';

/** Speed and heading default to -1, the library's value for unknown. */
export function createPosition({ eastM = 0, elapsedS = 0, ...coords } = {}) {
  const { lat, lng } = translatePoint({ lat: 50.7, lng: -1.3 }, 90, eastM);
  return {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: 5,
      speed: -1,
      heading: -1,
      ...coords,
    },
    timestamp: DEFAULT_START_TIME_MS + elapsedS * 1000,
  };
}
