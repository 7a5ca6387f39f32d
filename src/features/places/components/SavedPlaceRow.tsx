import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SavedPlace } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { getPlaceIcon } from '../getPlaceIcon';

type Props = {
  place: SavedPlace;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
};

/** Below this width the icon gives its room to the name. */
const MIN_WIDTH_FOR_ICON = 360;

export function SavedPlaceRow({ place, onOpen, onRename, onDelete }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { label } = place;
  const hasIcon = width >= MIN_WIDTH_FOR_ICON;
  return (
    <Card hasPadding={false} style={styles.card}>
      <View style={styles.place}>
        <ListRow
          icon={hasIcon ? getPlaceIcon(label) : undefined}
          title={label}
          subtitle={place.address}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon="pencil-outline"
        variant="plain"
        color="textSecondary"
        label={t('places.rename.label', { label })}
        onPress={onRename}
      />
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        color="textSecondary"
        label={t('places.delete.label', { label })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  place: { flex: 1, marginRight: -spacing.md },
});
