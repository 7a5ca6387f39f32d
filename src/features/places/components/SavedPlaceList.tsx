import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useEnqueueWrite } from '../../../shared/account/useEnqueueWrite';
import type { SavedPlace } from '../../../shared/api/types';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { spacing } from '../../../shared/constants/theme';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import type { Write } from '../../../shared/writeQueue/Write';
import { PlaceLabelDialog } from './PlaceLabelDialog';
import { SavedPlaceRow } from './SavedPlaceRow';

type Props = { places: SavedPlace[]; onOpenPlace: (place: SavedPlace) => void };

type Edit = { action: 'rename' | 'delete'; place: SavedPlace };

export function SavedPlaceList({ places, onOpenPlace }: Props) {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useIsOnline();
  const [edit, setEdit] = useState<Edit | null>(null);
  const closeDialog = () => setEdit(null);

  async function submitWrite(write: Write) {
    await enqueueWrite(write);
    closeDialog();
  }

  return (
    <>
      <FlatList
        data={places}
        contentContainerStyle={styles.content}
        // An empty header would still be followed by the list's gap.
        ListHeaderComponent={isOnline ? null : <OfflineBanner />}
        renderItem={({ item: place }) => (
          <SavedPlaceRow
            place={place}
            onOpen={() => onOpenPlace(place)}
            onRename={() => setEdit({ action: 'rename', place })}
            onDelete={() => setEdit({ action: 'delete', place })}
          />
        )}
      />
      {edit?.action === 'rename' && (
        <PlaceLabelDialog
          title={t('places.rename.title')}
          message={edit.place.address}
          initialLabel={edit.place.label}
          onSubmit={label =>
            submitWrite({ type: 'rename_place', id: edit.place.id, label })
          }
          onCancel={closeDialog}
        />
      )}
      {edit?.action === 'delete' && (
        <ConfirmDialog
          isVisible
          isDestructive
          icon="trash-can-outline"
          title={t('places.delete.title')}
          message={t('places.delete.message', { label: edit.place.label })}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            submitWrite({ type: 'delete_place', id: edit.place.id })
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
