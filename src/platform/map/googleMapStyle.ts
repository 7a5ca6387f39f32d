import type { MapStyleElement } from 'react-native-maps';
import { mapColors, type MapTheme } from '../../shared/constants/theme';

function colorFeature(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideFeature(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** A later rule overrides an earlier one. */
export function createGoogleMapStyle(
  theme: MapTheme,
  isPlacesVisible: boolean,
): MapStyleElement[] {
  const palette = mapColors[theme];
  const placeRules = [
    hideFeature('poi', 'labels'),
    hideFeature('transit', 'all'),
  ];
  return [
    colorFeature('all', 'geometry', palette.land),
    colorFeature('all', 'labels.text.fill', palette.label),
    colorFeature('all', 'labels.text.stroke', palette.land),
    colorFeature('landscape.man_made', 'geometry.stroke', palette.building),
    colorFeature('poi.park', 'geometry', palette.green),
    colorFeature('water', 'geometry', palette.water),
    colorFeature('road', 'geometry.fill', palette.minorRoad),
    colorFeature('road.arterial', 'geometry.fill', palette.majorRoad),
    colorFeature('road.highway', 'geometry.fill', palette.majorRoad),
    colorFeature(
      'road.highway.controlled_access',
      'geometry.fill',
      palette.motorway,
    ),
    ...(isPlacesVisible ? [] : placeRules),
  ];
}
