import type { IconName } from '../../shared/components/Icon';

const iconsByLabel = new Map<string, IconName>([
  ['home', 'home-outline'],
  ['work', 'briefcase-outline'],
  ['office', 'briefcase-outline'],
  ['school', 'school-outline'],
  ['college', 'school-outline'],
  ['uni', 'school-outline'],
  ['gym', 'dumbbell'],
]);

export function getPlaceIcon(label: string): IconName {
  return iconsByLabel.get(label.trim().toLowerCase()) ?? 'map-marker-outline';
}
