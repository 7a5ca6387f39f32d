import { StyleSheet, View } from 'react-native';
import type {
  PlacePrediction,
  Point,
  SavedPlace,
} from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Destination } from '../../../shared/types/navigation';
import { formatMiles } from '../../../shared/utils/format';
import { getDistanceM } from '../../../shared/utils/geo';
import { getPlaceIcon } from '../../places/getPlaceIcon';
import { convertToDestination } from '../destinations';

type Props = {
  title: string;
  places: readonly (SavedPlace | PlacePrediction)[];
  /** Without it, the rows show no distance. */
  driverPoint: Point | undefined;
  onSelect: (destination: Destination) => void;
};

const KIND_ICONS: Record<PlacePrediction['kind'], IconName> = {
  street: 'road-variant',
  settlement: 'home-city-outline',
  address: 'home-outline',
  postcode: 'mailbox-outline',
  health: 'hospital-box-outline',
  education: 'school-outline',
  shop: 'shopping-outline',
  food: 'silverware-fork-knife',
  fuel: 'gas-station-outline',
  parking: 'parking',
  transport: 'train-car',
  leisure: 'tree-outline',
  other: 'map-marker-outline',
};

export function PlaceList({ title, places, driverPoint, onSelect }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      <Card hasPadding={false}>
        {places.map((place, index) => {
          const isSaved = 'label' in place;
          const destination = convertToDestination(place);
          const distance =
            driverPoint && formatMiles(getDistanceM(driverPoint, place));
          const icon = isSaved
            ? getPlaceIcon(place.label)
            : KIND_ICONS[place.kind];
          return (
            <View
              key={isSaved ? place.id : place.place_id}
              style={index > 0 && styles.divided}
            >
              <ListRow
                icon={icon}
                tone={isSaved ? 'accent' : 'textSecondary'}
                title={destination.label}
                subtitle={[distance, destination.address]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => onSelect(destination)}
              />
            </View>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderSubtle },
});
