import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SavedPlace } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { colors, spacing } from '../../../shared/constants/theme';
import { useIsCompactWidth } from '../../../shared/hooks/useIsCompactWidth';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { getPlaceIcon } from '../getPlaceIcon';

type Props = {
  place: SavedPlace;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
};

export function SavedPlaceRow({ place, onOpen, onRename, onDelete }: Props) {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const { label } = place;
  return (
    <Card hasPadding={false} style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.place}>
        <ListRow
          icon={isCompactWidth ? undefined : getPlaceIcon(label)}
          title={label}
          subtitle={place.address}
          subtitleLineCount={isLargeText ? 2 : 1}
          onPress={onOpen}
        />
      </View>
      <View style={[styles.actions, isLargeText && styles.actionBar]}>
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1, marginRight: -spacing.md },
  actions: { flexDirection: 'row', paddingRight: spacing.xs },
  actionBar: {
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
  },
});
